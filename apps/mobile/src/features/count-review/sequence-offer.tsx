import { useCountContext, useCountView } from "@/features/count/count-context";
import { useSaveSequenceWithToast } from "@/features/sequence/use-save-sequence-with-toast";
import { Notice } from "@/ui/notice";

export function SequenceOffer() {
  const { closetId, view } = useCountContext();
  const suggestedSequence = useCountView((state) => state.suggestedSequence);
  const saveSequence = useSaveSequenceWithToast(closetId);

  async function acceptSequence(closetItemIds: string[]) {
    if (await saveSequence(closetItemIds)) view.setState({ suggestedSequence: null });
  }

  if (!suggestedSequence) return null;
  return (
    <Notice
      tone="accent"
      icon="sequence"
      title="You counted in a different order"
      message="Save it as the sequence, and the next count follows the shelves."
      actionLabel="Save"
      onPress={() => void acceptSequence(suggestedSequence)}
    />
  );
}
