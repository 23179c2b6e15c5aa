import { useNavigation } from '@react-navigation/native';
import { Card, EmptyState, Row, Sheet } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { Avatar } from '../people/Avatar';
import { byName } from '../people/by-name';

export function NewMessageSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { userId } = useStation();
  const others = byName(useHub().members).filter((member) => member.userId !== userId);

  function open(threadId: string) {
    onClose();
    navigation.navigate('Thread', { threadId });
  }

  return (
    <Sheet title="New message" onClose={onClose}>
      {others.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="Nobody else is here yet"
          text="Once your crew has joined, you can message each of them privately."
        />
      ) : (
        <Card rows>
          {others.map((member) => (
            <Row
              key={member.userId}
              leading={<Avatar person={member} />}
              title={member.displayName}
              onPress={() => open(member.userId)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
