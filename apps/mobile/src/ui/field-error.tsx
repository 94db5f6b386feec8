import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" size="label" color="danger">
      {message}
    </Text>
  );
}
