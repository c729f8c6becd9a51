import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type AnyBuildPhase, PBXFileReference, XcodeProject } from '@bacons/xcode';

import { findMissingValues } from '../findMissingValues';
import { listFiles } from '../listFiles';

const PROJECT_PATH = 'ios/GrillTimer.xcodeproj/project.pbxproj';

/** Compares the Xcode project and Info.plist with the files on disk, in both directions. */
export function findProjectErrors(): string[] {
  const project = XcodeProject.open(path.resolve(PROJECT_PATH));
  const target = project.rootObject.getMainAppTarget('ios');
  if (!target) {
    return [`${PROJECT_PATH} has no application target`];
  }

  const sourcePaths = [
    ...listFiles('ios/GrillTimer', /\.(swift|mm?)$/),
    // The subdirectories of cpp/ hold tests and tools.
    ...listFiles('cpp', /^\w+\.cpp$/),
  ];
  const resourcePaths = [
    ...listFiles('ios/GrillTimer', /\.(storyboard|xcassets|xcprivacy)$/),
    ...listFiles('assets/bundled', /\w\.\w+$/),
  ];
  const referencedPaths = listReferencedPaths(project);
  const fontNames = resourcePaths
    .filter((resourcePath) => /\.[ot]tf$/.test(resourcePath))
    .map((fontPath) => path.basename(fontPath));
  const declaredFontNames = listDeclaredFontNames();

  return [
    ...findMissingValues(
      sourcePaths,
      listBuildPhasePaths(target.getSourcesBuildPhase()),
      'the Sources build phase',
    ),
    ...findMissingValues(
      resourcePaths,
      listBuildPhasePaths(target.getResourcesBuildPhase()),
      'the Resources build phase',
    ),
    ...findMissingValues(referencedPaths, referencedPaths.filter(existsSync), 'the file system'),
    ...findMissingValues(fontNames, declaredFontNames, 'UIAppFonts'),
    ...findMissingValues(declaredFontNames, fontNames, 'assets/bundled'),
  ];
}

/** Excludes SDK frameworks, build products and the files that `pod install` generates. */
function listReferencedPaths(project: XcodeProject): string[] {
  return [...project.values()]
    .filter(PBXFileReference.is)
    .filter((reference) => reference.props.sourceTree === '<group>')
    .map(getRelativePath)
    .filter((filePath) => !filePath.startsWith(path.join('ios', 'Pods')));
}

function listBuildPhasePaths(buildPhase: AnyBuildPhase): string[] {
  return buildPhase.getFileReferences().filter(PBXFileReference.is).map(getRelativePath);
}

function getRelativePath(reference: PBXFileReference): string {
  return path.relative('.', reference.getRealPath());
}

function listDeclaredFontNames(): string[] {
  const infoPlist = readFileSync('ios/GrillTimer/Info.plist', 'utf8');
  const fontArray = /<key>UIAppFonts<\/key>(.*?)<\/array>/s.exec(infoPlist)?.[1];
  return fontArray?.match(/(?<=<string>)[^<]+/g) ?? [];
}
