// A Word field is an instruction, then the text that it last gave. Fields can hold fields.

interface Field {
  instruction: string;
  inResult: boolean;
}

const ARGUMENT = String.raw`\s+(?:"([^"]*)"|([^\s\\]+))`;

function argument(instruction: string, after: string): string | undefined {
  const [, quoted, bare] = new RegExp(after + ARGUMENT, 'i').exec(instruction) ?? [];
  return quoted ?? bare;
}

/** A mail merge field as a placeholder, with the text that Word puts before and after its value. */
function placeholderOf(instruction: string): string | undefined {
  const name =
    argument(instruction, String.raw`^\s*MERGEFIELD`) ??
    /^\s*(ADDRESSBLOCK|GREETINGLINE)\b/i.exec(instruction)?.[1]?.toLowerCase();
  if (!name) return undefined;
  if (!/MERGEFIELD/i.test(instruction)) return `{{${name}}}`;
  const [before = '', after = ''] = ['b', 'f'].map(key => argument(instruction, `\\\\${key}`));
  return `${before}{{${name}}}${after}`;
}

/** The fields that are open while a text is read. */
export class Fields {
  private open: Field[] = [];

  begin(instruction = ''): void {
    this.open.push({ instruction, inResult: false });
  }

  instruct(text: string): void {
    const field = this.open[this.open.length - 1];
    if (field) field.instruction += text;
  }

  /** Ends the instruction. Gives the placeholder, if that stands in place of the result. */
  separate(): string | undefined {
    const field = this.open.pop();
    if (!field) return undefined;
    const placeholder = !field.inResult && this.showsText ? placeholderOf(field.instruction) : '';
    this.open.push({ ...field, inResult: true });
    return placeholder || undefined;
  }

  /** Gives the placeholder of a field that had no result. */
  end(): string | undefined {
    const placeholder = this.separate();
    this.open.pop();
    return placeholder;
  }

  get showsText(): boolean {
    return this.open.every(field => field.inResult && !placeholderOf(field.instruction));
  }

  get href(): string | undefined {
    return this.open
      .map(({ instruction }) => argument(instruction, String.raw`^\s*HYPERLINK`))
      .find(Boolean);
  }
}
