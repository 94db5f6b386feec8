export { ClosetListScreen as default } from "@/features/closets/closet-list-screen";
