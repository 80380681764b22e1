import { IconButton } from '@/components/IconButton';

interface DeleteButtonProps {
  label: string;
  onPress: () => void;
}

export function DeleteButton({ label, onPress }: DeleteButtonProps) {
  return <IconButton icon="trash-2" size={20} color="danger" label={label} onPress={onPress} />;
}
