export { CountReviewScreen as default } from "@/features/count-review/count-review-screen";
