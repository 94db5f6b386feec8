export { RootLayout as default } from "@/features/shell/root-layout";
export { UnexpectedErrorScreen as ErrorBoundary } from "@/features/shell/unexpected-error-screen";

// A screen that a link opens has the closet list below it.
export const unstable_settings = { anchor: "(tabs)" };
