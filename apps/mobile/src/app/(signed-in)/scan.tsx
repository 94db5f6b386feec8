export { ClosetScannerScreen as default } from "@/features/scan/closet-scanner-screen";
