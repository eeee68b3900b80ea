import { type Document, DomHandler } from 'domhandler';
import { Parser } from 'htmlparser2';

const MAX_ELEMENTS = 200_000;
const MAX_DEPTH = 5000;

/** Parses a page and its frames, which share one limit. */
export class DocumentParser {
  /** Parsing stopped at a limit, and the rest was not read. */
  stopped = false;
  private elements = 0;

  parse(html: string): Document {
    const handler = new LimitedHandler((depth) => {
      if (++this.elements <= MAX_ELEMENTS && depth <= MAX_DEPTH) return;
      this.stopped = true;
      parser.pause();
    });
    const parser = new Parser(handler);
    parser.end(html);
    return handler.root;
  }
}

class LimitedHandler extends DomHandler {
  private readonly onElement: (depth: number) => void;

  constructor(onElement: (depth: number) => void) {
    super();
    this.onElement = onElement;
  }

  override onopentag(name: string, attribs: Record<string, string>): void {
    super.onopentag(name, attribs);
    this.onElement(this.tagStack.length);
  }
}
