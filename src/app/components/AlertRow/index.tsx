import { type ReactElement, useState } from 'react';

import { type Alert, type AlertSlot, createAlert, describeAlert } from '../../../entities/alert';
import { useServices } from '../../contexts/ServiceContext';
import { ListRow } from '../ListRow';
import { AlertSheet } from './AlertSheet';

type Props = {
  slot: AlertSlot;
  /** `mixed` stands for several events whose alerts differ. */
  value: Alert | 'mixed' | null;
  onChange: (alert: Alert | null) => void;
  /** Defaults to the row's label and "Done". */
  sheetTexts?: { title: string; confirmLabel: string };
  isDisabled?: boolean;
};

/** Shows one alert and opens its picker. Choosing an alert requests the notification permission. */
export const AlertRow = ({ slot, value, onChange, sheetTexts, isDisabled }: Props): ReactElement => {
  const { alertService } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const initialAlert = value === null || value === 'mixed' ? createAlert(slot) : value;
  const [selection, setSelection] = useState(initialAlert);
  const label = `Alert ${slot}`;

  const openSheet = () => {
    setSelection(initialAlert);
    setIsOpen(true);
  };

  const submitAlert = (alert: Alert | null) => {
    setIsOpen(false);
    onChange(alert);
    if (alert) void alertService.requestPermission();
  };

  return (
    <>
      <ListRow
        icon="alert"
        label={label}
        value={value === 'mixed' ? 'Mixed' : describeAlert(value)}
        hasChevron
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <AlertSheet
        isOpen={isOpen}
        title={sheetTexts?.title ?? label}
        confirm={{ label: sheetTexts?.confirmLabel ?? 'Done', onPress: () => submitAlert(selection) }}
        alert={selection}
        onChange={setSelection}
        onRemove={value === null ? undefined : () => submitAlert(null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
