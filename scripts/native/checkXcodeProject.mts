import { parse } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
}

const BUILT_FILE_PATTERN = /\.(swift|mm|strings|xcprivacy|zip)$/;

/** Returns the repository paths of the files that a build phase compiles or copies. */
function listBuiltPaths(objects: Record<string, ProjectObject>): string[] {
  return Object.values(objects)
    .filter(({ isa }) => isa === 'PBXSourcesBuildPhase' || isa === 'PBXResourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .map(buildFileId => objects[objects[buildFileId].fileRef ?? ''])
    .flatMap(reference => reference.children?.map(childId => objects[childId]) ?? [reference])
    .map(reference => path.join('ios', reference.path ?? ''));
}

/** The project has no synchronized groups, so Xcode ignores a file that project.pbxproj does not list. */
export function checkXcodeProject(filePaths: string[]): void {
  const { objects } = parse(readFileSync('ios/Vestige.xcodeproj/project.pbxproj', 'utf8'));
  const builtPaths = listBuiltPaths(objects as Record<string, ProjectObject>);
  for (const builtPath of builtPaths) {
    assert(existsSync(builtPath), `project.pbxproj lists ${builtPath}, which does not exist`);
  }
  for (const filePath of filePaths.filter(candidate => BUILT_FILE_PATTERN.test(candidate))) {
    assert(builtPaths.includes(filePath), `no build phase of project.pbxproj lists ${filePath}`);
  }
}

export function checkPermissionTexts(languages: readonly string[]): void {
  const infoKeys = Object.keys(plist.parse(readFileSync('ios/Vestige/Info.plist', 'utf8')));
  const expectedKeys = infoKeys.filter(key => key.endsWith('UsageDescription')).sort();
  for (const language of languages) {
    const filePath = `ios/Vestige/${language}.lproj/InfoPlist.strings`;
    const keys = [...readFileSync(filePath, 'utf8').matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
      match => match[1],
    );
    assert.deepEqual(keys.sort(), expectedKeys, `${filePath} must have the keys ${expectedKeys.join(', ')}`);
  }
}
