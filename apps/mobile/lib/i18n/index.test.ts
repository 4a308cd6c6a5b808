import { i18n } from '.';

test.each(["O'Brien & <b>Co</b>", '$t(app.name)', '{{name}}', '$& $1'])(
  'the name %j stays text',
  (name) => {
    expect(i18n.t('moderation.blockOwner', { name })).toBe(`Block ${name}`);
  },
);

test('a value that looks like another placeholder stays text', () => {
  expect(i18n.t('live.markerLabel', { names: '{{parkName}}', parkName: 'Denny Park' })).toBe(
    '{{parkName}} at Denny Park',
  );
});
