// One import per icon: Metro does not tree-shake, and the package index holds thousands.
import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import ArrowDown02Icon from "@hugeicons/core-free-icons/ArrowDown02Icon";
import ArrowLeft02Icon from "@hugeicons/core-free-icons/ArrowLeft02Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import BarcodeScanIcon from "@hugeicons/core-free-icons/BarcodeScanIcon";
import Cabinet01Icon from "@hugeicons/core-free-icons/Cabinet01Icon";
import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon";
import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import DeliveryTruck01Icon from "@hugeicons/core-free-icons/DeliveryTruck01Icon";
import DragDropVerticalIcon from "@hugeicons/core-free-icons/DragDropVerticalIcon";
import Eraser01Icon from "@hugeicons/core-free-icons/Eraser01Icon";
import FlashlightIcon from "@hugeicons/core-free-icons/FlashlightIcon";
import HistoryIcon from "@hugeicons/core-free-icons/HistoryIcon";
import Idea01Icon from "@hugeicons/core-free-icons/Idea01Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import Invoice01Icon from "@hugeicons/core-free-icons/Invoice01Icon";
import KeyboardIcon from "@hugeicons/core-free-icons/KeyboardIcon";
import Link04Icon from "@hugeicons/core-free-icons/Link04Icon";
import Logout01Icon from "@hugeicons/core-free-icons/Logout01Icon";
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import PlusSignIcon from "@hugeicons/core-free-icons/PlusSignIcon";
import QrCodeIcon from "@hugeicons/core-free-icons/QrCodeIcon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import Sorting05Icon from "@hugeicons/core-free-icons/Sorting05Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon";
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";

export const icons = {
  add: PlusSignIcon,
  alert: Alert02Icon,
  arrowDown: ArrowDown02Icon,
  back: ArrowLeft02Icon,
  backspace: Eraser01Icon,
  barcode: BarcodeScanIcon,
  camera: Camera01Icon,
  cameraOff: CameraOff01Icon,
  check: Tick02Icon,
  checkCircle: CheckmarkCircle02Icon,
  chevronDown: ArrowDown01Icon,
  chevronRight: ArrowRight01Icon,
  clock: Clock01Icon,
  close: Cancel01Icon,
  closet: Cabinet01Icon,
  delete: Delete02Icon,
  dragHandle: DragDropVerticalIcon,
  error: AlertCircleIcon,
  hide: ViewOffSlashIcon,
  history: HistoryIcon,
  idea: Idea01Icon,
  info: InformationCircleIcon,
  keyboard: KeyboardIcon,
  link: Link04Icon,
  offline: WifiOff01Icon,
  order: DeliveryTruck01Icon,
  package: PackageIcon,
  qrCode: QrCodeIcon,
  receipt: Invoice01Icon,
  search: Search01Icon,
  sequence: Sorting05Icon,
  settings: Settings01Icon,
  show: ViewIcon,
  signOut: Logout01Icon,
  subtract: MinusSignIcon,
  torch: FlashlightIcon,
  upload: CloudUploadIcon,
};

export type IconName = keyof typeof icons;
