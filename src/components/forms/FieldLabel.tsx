import { AppText } from '../AppText';

interface FieldLabelProps {
  label: string;
}

/** Hidden from screen readers, which read the same text as the control's own label. */
export function FieldLabel({ label }: FieldLabelProps) {
  return (
    <AppText aria-hidden variant="small" weight="semibold" color="secondaryText">
      {label}
    </AppText>
  );
}
