export { SignedInStack as default } from "@/features/shell/signed-in-stack";

// A screen that a link opens has the closet list below it.
export const unstable_settings = { anchor: "(tabs)" };
