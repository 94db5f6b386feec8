export { CountResultScreen as default } from "@/features/count-review/count-result-screen";
