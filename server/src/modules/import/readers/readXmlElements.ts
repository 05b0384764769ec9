import sax from 'sax';
import type { OpenText } from './sourceRow.js';

export interface XmlNode {
  /** Without the namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlNode[];
}

const MAX_DEPTH = 50;

/** Yields each element named `elementName` as a tree, without holding the rest of the document. */
export async function* readXmlElements(openText: OpenText, elementName: string): AsyncGenerator<XmlNode> {
  const parser = sax.parser(true);
  const openNodes: XmlNode[] = [];
  const completedNodes: XmlNode[] = [];

  parser.onerror = error => {
    throw new Error(`${error.message.split('\n')[0]} at line ${parser.line + 1}`);
  };
  parser.onopentag = tag => {
    const name = tag.name.replace(/^.*:/, '');
    if (openNodes.length >= MAX_DEPTH) {
      parser.onerror(new Error(`${elementName} is nested deeper than ${MAX_DEPTH} levels`));
    }
    if (openNodes.length > 0 || name === elementName) {
      const node: XmlNode = { name, attributes: (tag as sax.Tag).attributes, text: '', children: [] };
      openNodes.at(-1)?.children.push(node);
      openNodes.push(node);
    }
  };
  parser.ontext = parser.oncdata = text => {
    const node = openNodes.at(-1);
    if (node) {
      node.text += text;
    }
  };
  parser.onclosetag = () => {
    const node = openNodes.pop();
    if (node && openNodes.length === 0) {
      completedNodes.push(node);
    }
  };

  for await (const text of openText()) {
    parser.write(text);
    yield* completedNodes.splice(0);
  }
  parser.close();
}

export function listDescendants(node: XmlNode): XmlNode[] {
  return node.children.flatMap(child => [child, ...listDescendants(child)]);
}

export function getChildTexts(node: XmlNode): Map<string, string> {
  return new Map(node.children.map(child => [child.name, child.text]));
}
