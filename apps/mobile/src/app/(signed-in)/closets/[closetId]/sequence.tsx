import { ClosetLoader } from "@/features/common/closet-loader";
import { SequenceScreen } from "@/features/sequence/sequence-screen";

export default function SequenceRoute() {
  return <ClosetLoader screen={SequenceScreen} />;
}
