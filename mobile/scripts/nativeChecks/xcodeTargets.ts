import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listFilePaths } from './sourceFiles';

const SOURCE_PATTERN = /\.(swift|m|mm|cpp)$/;
const RESOURCE_PATTERN = /\.(storyboard|xcprivacy)$/;

export function readTargets(mobileDirectory: string): PBXNativeTarget[] {
  const project = XcodeProject.open(
    path.join(mobileDirectory, 'ios/Timepoint.xcodeproj/project.pbxproj'),
  );
  return project.rootObject.props.targets.filter(PBXNativeTarget.is);
}

/** Returns the sources and resources of each target, as paths relative to `mobileDirectory`. */
function readTargetFiles(mobileDirectory: string): Map<string, string[]> {
  return new Map(
    readTargets(mobileDirectory).map(target => {
      const filePaths = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
        .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef))
        .filter(PBXFileReference.is)
        .map(file => path.relative(mobileDirectory, file.getRealPath()).replaceAll(path.sep, '/'));
      return [target.props.name, filePaths];
    }),
  );
}

/**
 * Checks that a file in `ios/<target name>/` belongs to that target, one in `ios/Shared/` to every
 * target, and any other source file to at least one; and that every file of a target exists.
 */
export function checkXcodeTargets(mobileDirectory: string): string[] {
  const targetFiles = readTargetFiles(mobileDirectory);
  const memberPaths = [...targetFiles.values()].flat();
  const filePaths = [
    ...listFilePaths(mobileDirectory, 'ios'),
    ...listFilePaths(mobileDirectory, 'src/native/cpp'),
  ].filter(filePath => SOURCE_PATTERN.test(filePath) || RESOURCE_PATTERN.test(filePath));

  const membershipErrors = filePaths.flatMap(filePath => {
    const [, directoryName = ''] = filePath.split('/');
    const isMember =
      directoryName === 'Shared'
        ? [...targetFiles.values()].every(paths => paths.includes(filePath))
        : (targetFiles.get(directoryName) ?? memberPaths).includes(filePath);
    return isMember ? [] : [`${filePath}: not a member of its Xcode target`];
  });
  const missingFileErrors = memberPaths
    .filter(filePath => !existsSync(path.join(mobileDirectory, filePath)))
    .map(filePath => `${filePath}: in an Xcode target, but does not exist`);
  return [...membershipErrors, ...missingFileErrors];
}
