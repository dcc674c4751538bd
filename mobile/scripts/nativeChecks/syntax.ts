import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import { readSourceFiles, type SourceFile } from './sourceFiles';

const PROPERTY_LIST_PATTERN = /\.(plist|xcprivacy|entitlements)$/;

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from a missing token by inserting a node of zero width. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(language: string, file: SourceFile): string[] {
  return findInvalidNodes(parse(language, file.text).root()).map(
    node => `${file.path}:${node.range().start.line + 1}: syntax error`,
  );
}

/** Checks that every Kotlin and Swift file parses. */
export function checkSourceSyntax(mobileDirectory: string): string[] {
  const kotlinFiles = readSourceFiles(mobileDirectory, 'android', /\.kt$/);
  const swiftFiles = readSourceFiles(mobileDirectory, 'ios', /\.swift$/);
  return [
    ...kotlinFiles.flatMap(file => findSyntaxErrors('kotlin', file)),
    ...swiftFiles.flatMap(file => findSyntaxErrors('swift', file)),
  ];
}

function findXmlErrors(file: SourceFile): string[] {
  const result = XMLValidator.validate(file.text);
  if (result !== true) {
    return [`${file.path}:${result.err.line}: ${result.err.msg}`];
  }
  if (PROPERTY_LIST_PATTERN.test(file.path)) {
    try {
      plist.parse(file.text);
    } catch (error) {
      return [`${file.path}: invalid property list: ${String(error)}`];
    }
  }
  return [];
}

/** Checks that every property list, storyboard, scheme and Android XML file parses. */
export function checkXmlSyntax(mobileDirectory: string): string[] {
  return [
    ...readSourceFiles(mobileDirectory, 'ios', PROPERTY_LIST_PATTERN),
    ...readSourceFiles(mobileDirectory, 'ios', /\.(storyboard|xcscheme)$/),
    ...readSourceFiles(mobileDirectory, 'android/app/src', /\.xml$/),
  ].flatMap(findXmlErrors);
}
