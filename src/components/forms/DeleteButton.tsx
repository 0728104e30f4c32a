import Trash from 'lucide-react-native/icons/trash';

import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import { useAction } from '../common/useAction';

/** The last element of a form that edits a stored record. */
export function DeleteButton({
  label,
  onDelete,
}: {
  label: string;
  onDelete: () => Promise<void>;
}) {
  const runAction = useAction();
  return (
    <Card padded={false}>
      <ListRow
        tone="danger"
        icon={Trash}
        title={label}
        trailing={<></>}
        onPress={() => void runAction(onDelete)}
      />
    </Card>
  );
}
