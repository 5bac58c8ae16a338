import { DOMParser } from '@xmldom/xmldom';
import { read } from './project';

/** Throws on anything malformed, where the parser alone would only warn. */
export function readXml(file: string): Document {
  const errorHandler = (_level: string, message: string): never => {
    throw new Error(`${file}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(read(file));
}

export function elements(parent: Document | Element, tag: string): Element[] {
  return Array.from(parent.getElementsByTagName(tag));
}

export function valuesOf(nodes: Element[], attribute: string): string[] {
  return nodes.map(node => node.getAttribute(attribute) ?? '');
}
