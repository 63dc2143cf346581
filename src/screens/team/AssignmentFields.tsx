import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventDetails } from '../../../domain/schemas/event';
import { CheckboxGroup } from '../../components/inputs/CheckboxGroup';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { RadioGroup } from '../../components/inputs/RadioGroup';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { SwitchRow } from '../../components/list-rows/SwitchRow';
import type { MemberForm } from '../../services/team/member-form';

const ASSIGNABLE_ROLES = ['volunteer', 'supervisor'] as const;

interface AssignmentFieldsProps {
  control: Control<MemberForm>;
  events: EventDetails[];
}

export function AssignmentFields({ control, events }: AssignmentFieldsProps) {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' });
  const { field: allEvents } = useController({ control, name: 'allEvents' });
  const { field: eventIds, fieldState } = useController({
    control,
    name: 'eventIds',
  });
  const { field: sessionIds } = useController({ control, name: 'sessionIds' });
  const isSupervisor = role.value === 'supervisor';
  const hasAllEvents = isSupervisor && allEvents.value === true;

  const roleOptions = ASSIGNABLE_ROLES.map(value => ({
    value,
    label: t(`roles.${value}`),
    description: t(`team.roleDescriptions.${value}`),
  }));
  const eventOptions = events.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const sessionOptions = events
    .filter(event => eventIds.value.includes(event.id))
    .flatMap(event =>
      event.sessions.map(({ id, name }) => ({
        value: id,
        label: name,
        description: event.name,
      })),
    );

  return (
    <>
      <FieldFrame label={t('team.role')}>
        <RadioGroup
          options={roleOptions}
          value={role.value}
          onChange={role.onChange}
        />
      </FieldFrame>
      <FieldFrame
        label={t('events.title')}
        helpText={events.length === 0 ? t('team.noEvents') : undefined}
        errorText={
          fieldState.error && !hasAllEvents
            ? t('team.eventRequired')
            : undefined
        }
      >
        {isSupervisor && (
          <RowGroup>
            <SwitchRow
              title={t('team.allEvents')}
              subtitle={t('team.allEventsHelp')}
              isOn={hasAllEvents}
              onChange={allEvents.onChange}
            />
          </RowGroup>
        )}
        {!hasAllEvents && (
          <CheckboxGroup
            options={eventOptions}
            values={eventIds.value}
            onChange={eventIds.onChange}
          />
        )}
      </FieldFrame>
      {!isSupervisor && sessionOptions.length > 0 && (
        <FieldFrame
          label={t('tabs.Sessions')}
          helpText={sessionIds.value ? t('team.sessionsHelp') : undefined}
        >
          <RowGroup>
            <SwitchRow
              title={t('team.allSessions')}
              isOn={!sessionIds.value}
              onChange={isOn => sessionIds.onChange(isOn ? null : [])}
            />
          </RowGroup>
          {sessionIds.value && (
            <CheckboxGroup
              options={sessionOptions}
              values={sessionIds.value}
              onChange={sessionIds.onChange}
            />
          )}
        </FieldFrame>
      )}
    </>
  );
}
