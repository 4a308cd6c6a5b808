import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { LabeledControl } from '@/components/forms/LabeledControl';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePalette } from '@/hooks/app/use-palette';
import { useCloseScreen } from '@/hooks/app/use-stack-navigation';
import { useSaveFilter } from '@/hooks/discovery/use-filter';
import { useSubmitForm } from '@/hooks/forms/use-submit-form';
import { DISTANCE_LIMITS_KM } from '@/lib/discovery/filter-rules';
import { toggleValue } from '@/lib/forms/toggle-value';
import { ACCOUNT_TYPE_CHOICES, GENDER_CHOICES, SIZE_CHOICES } from '@/lib/profile/choices';
import { size } from '@/theme/tokens';
import type { DeckFilter } from '@/types/api';

export function FilterForm({ filter }: { filter: DeckFilter }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const closeScreen = useCloseScreen();
  const saveFilter = useSaveFilter();
  const form = useSubmitForm<DeckFilter>(filter, (values) => saveFilter(values).then(closeScreen));
  const { control } = form;
  const { field: distanceField } = useController({ control, name: 'maxKm' });
  const { field: sizesField } = useController({ control, name: 'dogSizes' });
  const dogSizes = sizesField.value;
  const anyChoice = { value: 'any', label: t('filters.any') } as const;

  return (
    <>
      <Section>
        <LabeledControl
          label={t('filters.distance')}
          value={t('filters.withinDistance', { km: distanceField.value })}
        >
          <Slider
            accessibilityLabel={t('filters.distance')}
            aria-valuenow={distanceField.value}
            accessibilityValue={{ text: t('filters.withinDistance', { km: distanceField.value }) }}
            minimumValue={DISTANCE_LIMITS_KM.minimum}
            maximumValue={DISTANCE_LIMITS_KM.maximum}
            step={1}
            tapToSeek
            value={filter.maxKm}
            onValueChange={distanceField.onChange}
            minimumTrackTintColor={palette.accentText}
            maximumTrackTintColor={palette.separator}
            thumbTintColor={palette.accentText}
            style={{ height: size.touchTarget }}
          />
        </LabeledControl>
        <ChoiceField
          control={control}
          name="gender"
          label={t('filters.ownerGender')}
          segments={[anyChoice, ...GENDER_CHOICES]}
        />
        <ChoiceField
          control={control}
          name="accountType"
          label={t('owner.accountType')}
          segments={[anyChoice, ...ACCOUNT_TYPE_CHOICES]}
        />
        <LabeledControl
          label={t('filters.dogSize')}
          value={dogSizes.length === 0 ? t('filters.any') : undefined}
        >
          <SegmentedControl
            allowsMultiple
            label={t('filters.dogSize')}
            segments={SIZE_CHOICES}
            selectedValues={dogSizes}
            onPress={(dogSize) => sizesField.onChange(toggleValue(dogSizes, dogSize))}
          />
        </LabeledControl>
      </Section>
      <SubmitButton form={form} label={t('filters.apply')} />
    </>
  );
}
