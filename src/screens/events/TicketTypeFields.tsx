import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../domain/money';
import { FormTextField } from '../../components/inputs/FormTextField';
import {
  BanknoteIcon,
  GlobeIcon,
  TicketIcon,
  UsersIcon,
} from '../../constants/icons';
import type { EventFormInput } from '../../services/events/event-form';
import { CollapsibleItem } from './CollapsibleItem';

const EXAMPLE_PRICE_MINOR = 125_000;

interface TicketTypeFieldsProps {
  index: number;
  onRemove?(): void;
}

export function TicketTypeFields({ index, onRemove }: TicketTypeFieldsProps) {
  const { t } = useTranslation();
  const { control, formState } = useFormContext<EventFormInput>();
  const path = `ticketTypes.${index}` as const;
  const { name, price, currency, capacity } = useWatch({ control, name: path });
  const priceText = price ? `${price} ${currency}` : t('eventEditor.free');
  const capacityText = capacity
    ? t('eventEditor.capacitySummary', { capacity })
    : t('eventEditor.noLimit');
  const example = formatAmount(
    EXAMPLE_PRICE_MINOR,
    currency,
    t('common.decimalSeparator'),
  );

  return (
    <CollapsibleItem
      name={name}
      placeholderName={t('eventEditor.newTicketType')}
      summary={`${priceText} · ${capacityText}`}
      hasError={formState.errors.ticketTypes?.[index] !== undefined}
      removeLabel={t('eventEditor.removeTicketType')}
      onRemove={onRemove}
    >
      <FormTextField
        control={control}
        name={`${path}.name`}
        Icon={TicketIcon}
        label={t('eventEditor.ticketTypeName')}
      />
      <FormTextField
        control={control}
        name={`${path}.price`}
        Icon={BanknoteIcon}
        label={t('eventEditor.price')}
        placeholder={t('eventEditor.free')}
        invalidText={t('validation.price', { example })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name={`${path}.currency`}
        Icon={GlobeIcon}
        label={t('eventEditor.currency')}
        invalidText={t('validation.currency')}
        autoCapitalize="characters"
        maxLength={3}
      />
      <FormTextField
        control={control}
        name={`${path}.capacity`}
        Icon={UsersIcon}
        label={t('eventEditor.capacity')}
        placeholder={t('eventEditor.noLimit')}
        invalidText={t('validation.capacity')}
        inputMode="numeric"
      />
    </CollapsibleItem>
  );
}
