import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldError } from '../../domain/validation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../display/Text';

export function FieldErrorText({ error }: { error: FieldError }): ReactNode {
  const { t } = useTranslation();
  const message = t(`validation.${error.code}`, { limit: error.limit });
  useAnnouncement(message);

  return (
    <Text role="alert" variant="secondary" color="error">
      {message}
    </Text>
  );
}
