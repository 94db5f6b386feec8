import { XmlElement, XmlText } from "@rgrove/parse-xml";

/** `path` holds child element names, separated by slashes. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split("/")) {
    elements = elements
      .flatMap((element) => element.children)
      .filter((child) => child instanceof XmlElement)
      .filter((child) => child.name === name);
  }
  return elements;
}

/** Omits child elements. `element.text` recurses into them, so deep nesting overflows the stack. */
export function getOwnText(element: XmlElement): string {
  return element.children
    .filter((child) => child instanceof XmlText)
    .map((child) => child.text)
    .join("")
    .trim();
}
