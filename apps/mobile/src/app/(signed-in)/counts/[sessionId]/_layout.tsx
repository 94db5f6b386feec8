export { CountLayout as default } from "@/features/count/count-layout";
