export { RootLayout as default } from "@/features/shell/root-layout";
export { UnexpectedErrorScreen as ErrorBoundary } from "@/features/shell/unexpected-error-screen";
