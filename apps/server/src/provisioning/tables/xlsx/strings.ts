import type { Part } from "./archive.ts";
import { visitElements } from "./xml-visitor.ts";

/** Excel writes a control character, such as a carriage return, as _x000D_. */
const ESCAPED_CHARACTER_PATTERN = /_x([\dA-F]{4})_/gi;

/** Collects a string, which has one <t> element for each differently formatted run. */
export class StringCollector {
  #runs: string[] = [];

  addElement(name: string, text: string): void {
    if (name === "t") this.#runs.push(text);
    // <rPh> encloses a pronunciation hint, which is not part of the value.
    if (name === "rPh") this.#runs.pop();
  }

  takeString(): string {
    const text = this.#runs.join("");
    this.#runs = [];
    if (!text.includes("_x")) return text;
    return text.replaceAll(ESCAPED_CHARACTER_PATTERN, (_match, hexCode: string) =>
      String.fromCharCode(Number.parseInt(hexCode, 16)),
    );
  }
}

export async function parseSharedStrings(part: Part): Promise<string[]> {
  const strings: string[] = [];
  const collector = new StringCollector();
  await visitElements(part, {
    onClose(name, text) {
      if (name === "si") strings.push(collector.takeString());
      else collector.addElement(name, text);
    },
  });
  return strings;
}
