import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import type { Schemas } from '@/types/api';

interface EmailContactRowProps {
  contact: Schemas['EmailContact'];
  trailing?: ReactNode;
}

export function EmailContactRow({
  contact: { name, email, isConfirmed },
  trailing,
}: EmailContactRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      leading={<Avatar url="" placeholderIcon="mail" />}
      title={name}
      subtitle={isConfirmed ? email : t('contacts.unconfirmed', { email })}
      trailing={trailing}
    />
  );
}
