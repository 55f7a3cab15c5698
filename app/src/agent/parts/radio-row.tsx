import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...row }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} />
      }
      trailing={null}
    />
  );
}
