import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { attendeeFieldsSchema } from '../../../domain/schemas/attendee';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { FormEmailField } from '../../components/inputs/FormEmailField';
import { FormTextField } from '../../components/inputs/FormTextField';
import { RadioGroup } from '../../components/inputs/RadioGroup';
import { HashIcon, PhoneIcon, UserIcon } from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { formatMoney } from '../../i18n/format-money';

type Schema = typeof attendeeFieldsSchema;

interface AttendeeFormProps {
  form: UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
}

export function AttendeeForm({
  form: { control, setFocus },
}: AttendeeFormProps) {
  const { t } = useTranslation();
  const ticketType = useController({ control, name: 'ticketTypeId' });
  const ticketTypeOptions = useEvent().ticketTypes.map(
    ({ id, name, priceMinor = 0, currency }) => ({
      value: id,
      label: name,
      description: formatMoney(t, priceMinor, currency),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        Icon={UserIcon}
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => setFocus('email')}
      />
      <FormEmailField
        control={control}
        name="email"
        placeholder={t('common.optional')}
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        Icon={PhoneIcon}
        label={t('fields.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
      />
      <FieldFrame
        label={t('fields.ticketType')}
        errorText={
          ticketType.fieldState.error && t('attendeeEditor.noTicketType')
        }
      >
        <RadioGroup
          options={ticketTypeOptions}
          value={ticketType.field.value}
          onChange={ticketType.field.onChange}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name="orderRef"
        Icon={HashIcon}
        label={t('fields.orderRef')}
        helpText={t('attendeeEditor.orderRefHelp')}
        autoCapitalize="characters"
      />
    </>
  );
}
