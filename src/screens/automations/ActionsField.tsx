import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@/api/constants';
import type { DeviceAction } from '@/api/schema';
import { Button, CardList, CardRow, FieldFrame, IconButton } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { ActionSheet } from './ActionSheet';
import { describeAction } from './actionText';
import type { AutomationFieldProps } from './automationForm';
import { findDevice, useHomeInventory, type InventoryDevice } from './homeInventory';

interface ActionRowProps {
  action: DeviceAction;
  device: InventoryDevice | undefined;
  error: string | undefined;
  isReadOnly: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

function ActionRow({ action, device, error, isReadOnly, onEdit, onRemove }: ActionRowProps) {
  const { t } = useTranslation();
  const { title, phrase } = describeAction(action, device, useFormatters());
  const name = phrase.subject;
  return (
    <View>
      <CardRow
        icon={device ? getDeviceIcon(device.type) : 'help'}
        title={title}
        subtitle={joinDetails(name, device?.roomName)}
        onPress={isReadOnly ? undefined : onEdit}
        control={
          !isReadOnly && (
            <IconButton
              icon="close"
              label={t('automations.removeAction', { name })}
              onPress={onRemove}
              className="-mr-2.5"
            />
          )
        }
      />
      {!!error && (
        <View className="pb-3">
          <FieldFrame error={error} />
        </View>
      )}
    </View>
  );
}

export function ActionsField({ control, isReadOnly }: AutomationFieldProps) {
  const { t } = useTranslation();
  const inventory = useHomeInventory();
  // The index after the last action appends one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { field, fieldState, formState } = useController({
    control,
    name: 'actions',
    rules: { validate: (actions) => actions.length > 0 || t('automations.errors.actions') },
  });
  const actions = field.value;
  const limit = LIMITS.actionsPerAutomation;
  const isFull = actions.length >= limit;

  function replaceAction(index: number, replacements: DeviceAction[]) {
    field.onChange([...actions.slice(0, index), ...replacements, ...actions.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {actions.length > 0 && (
        <CardList>
          {actions.map((action, index) => (
            <ActionRow
              key={index}
              action={action}
              device={findDevice(inventory, action.deviceId)}
              error={formState.errors.actions?.[index]?.message}
              isReadOnly={isReadOnly}
              onEdit={() => setEditedIndex(index)}
              onRemove={() => replaceAction(index, [])}
            />
          ))}
        </CardList>
      )}
      {!isReadOnly && (
        <FieldFrame
          error={fieldState.error?.message}
          hint={isFull ? t('errors.problem.limitExceeded', { limit }) : undefined}
        >
          <Button
            label={t('automations.addAction')}
            icon="add"
            variant="outline"
            isDisabled={isFull}
            onPress={() => setEditedIndex(actions.length)}
          />
        </FieldFrame>
      )}
      {editedIndex !== null && (
        <ActionSheet
          initialAction={actions[editedIndex]}
          onConfirm={(action) => replaceAction(editedIndex, [action])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
