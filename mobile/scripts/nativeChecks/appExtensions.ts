import { PBXCopyFilesBuildPhase, type PBXNativeTarget } from '@bacons/xcode';
import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { captureAll, readSourceFiles } from './sourceFiles';
import { readTargets } from './xcodeTargets';

const APP_PRODUCT_TYPE = 'com.apple.product-type.application';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The `dstSubfolderSpec` of an app bundle's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

function checkEmbedding(app: PBXNativeTarget, extension: PBXNativeTarget): string[] {
  const isEmbedded = app.props.buildPhases
    .filter(PBXCopyFilesBuildPhase.is)
    .filter(phase => phase.props.dstSubfolderSpec === PLUGINS_DESTINATION)
    .flatMap(phase => phase.props.files)
    .some(file => file.props.fileRef === extension.props.productReference);
  const isDependency = app.props.dependencies.some(({ props }) => props.target === extension);
  return [
    ...(isEmbedded ? [] : [`${extension.props.name}: not embedded in the app`]),
    ...(isDependency ? [] : [`${extension.props.name}: not a dependency of the app`]),
  ];
}

function readAppGroups(mobileDirectory: string, entitlementsPath = ''): string[] {
  const filePath = path.join(mobileDirectory, 'ios', entitlementsPath);
  const hasFile = entitlementsPath !== '' && existsSync(filePath);
  return (hasFile && plist.parse(readFileSync(filePath, 'utf8'))[APP_GROUPS_KEY]) || [];
}

function checkAppGroup(
  mobileDirectory: string,
  target: PBXNativeTarget,
  groupId: string,
): string[] {
  return target.props.buildConfigurationList.props.buildConfigurations
    .filter(({ props }) => {
      const entitlementsPath = props.buildSettings.CODE_SIGN_ENTITLEMENTS;
      return !readAppGroups(mobileDirectory, entitlementsPath).includes(groupId);
    })
    .map(({ props }) => `${target.props.name} (${props.name}): not entitled to ${groupId}`);
}

/**
 * Checks that the app builds and embeds every other target, and that every target is entitled to
 * each App Group that the shared sources name.
 */
export function checkAppExtensions(mobileDirectory: string): string[] {
  const targets = readTargets(mobileDirectory);
  const app = targets.find(target => target.props.productType === APP_PRODUCT_TYPE)!;
  const groupIds = readSourceFiles(mobileDirectory, 'ios/Shared', /\.swift$/).flatMap(file =>
    captureAll(file.text, /"(group\.[\w.]+)"/g),
  );
  return targets.flatMap(target => [
    ...(target === app ? [] : checkEmbedding(app, target)),
    ...groupIds.flatMap(groupId => checkAppGroup(mobileDirectory, target, groupId)),
  ]);
}
