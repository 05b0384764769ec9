import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

registerDynamicLanguage({ kotlin, swift });

function checkSource(language: string, text: string): void {
  // The parser marks a missing token with an empty node.
  const errorNode = parse(language, text)
    .root()
    .find({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } });
  assert(!errorNode, `syntax error in line ${(errorNode?.range().start.line ?? 0) + 1}`);
}

function checkXml(text: string): void {
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
}

function checkPropertyList(text: string): void {
  checkXml(text);
  plist.parse(text);
}

const CHECKS: Partial<Record<string, (text: string) => void>> = {
  '.kt': text => checkSource('kotlin', text),
  '.swift': text => checkSource('swift', text),
  '.xml': checkXml,
  '.xcscheme': checkXml,
  '.plist': checkPropertyList,
  '.entitlements': checkPropertyList,
  '.xcprivacy': checkPropertyList,
  '.json': JSON.parse,
};

/** Parses each file of a known type. Nothing is type-checked or compiled. */
export function checkSyntax(filePaths: string[]): void {
  for (const filePath of filePaths) {
    try {
      CHECKS[path.extname(filePath)]?.(readFileSync(filePath, 'utf8'));
    } catch (cause) {
      throw new Error(`${filePath} does not parse`, { cause });
    }
  }
}
