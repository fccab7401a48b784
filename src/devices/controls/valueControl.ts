/** A control that sends nothing itself, so Device detail and the automation editor can share it. */
export interface ValueControlProps {
  /** Null is unknown. */
  value: number | null;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export interface PendingValueControlProps extends ValueControlProps {
  /** Requested and not yet confirmed by the device. */
  pendingValue?: number;
}
