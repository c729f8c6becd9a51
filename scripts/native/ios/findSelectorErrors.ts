import { findMissingValues } from '../findMissingValues';

interface ModuleSources {
  /** The header that codegen generates. */
  protocolSource: string;
  /** RCTGrillDevice.mm. */
  adapterSource: string;
  /** GrillDeviceModule.swift. */
  swiftSource: string;
}

/** Follows each method and event from the generated protocol through the adapter to Swift. */
export function findSelectorErrors(sources: ModuleSources): string[] {
  const { protocolSource, adapterSource, swiftSource } = sources;
  const protocolSignatures = listCaptures(protocolSource, /@protocol(.*?)@end/gs).flatMap(
    listSignatures,
  );
  const forwardedSelectors = listForwardedSelectors(adapterSource);

  return [
    ...findMissingValues(protocolSignatures, listSignatures(adapterSource), 'RCTGrillDevice'),
    ...findMissingValues(
      listEmitSelectors(protocolSource),
      listEmitSelectors(adapterSource),
      'the events that RCTGrillDevice emits',
    ),
    ...findMissingValues(
      protocolSignatures.map(getMethodName),
      forwardedSelectors.map(getMethodName),
      'the calls that RCTGrillDevice forwards',
    ),
    ...findMissingValues(forwardedSelectors, listSwiftSelectors(swiftSource), 'GrillDeviceModule'),
  ];
}

/** Instance method signatures with their types, such as `(void)setKeepAwake:(BOOL)isEnabled`. */
function listSignatures(objectiveCSource: string): string[] {
  return listCaptures(objectiveCSource, /^- ([^;{]+)/gm).map((signature) =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

function listEmitSelectors(objectiveCSource: string): string[] {
  return listCaptures(objectiveCSource, /\b(emitOn\w+:)/g);
}

/** Reads each message up to its end or its block argument, which must be the last argument. */
function listForwardedSelectors(adapterSource: string): string[] {
  return listCaptures(adapterSource, /\[GrillDeviceModule ([^\]^]+)/g).map(
    (message) => message.match(/\w+:/g)?.join('') ?? message,
  );
}

/** The explicit selectors of static methods that have one parameter for each selector part. */
function listSwiftSelectors(swiftSource: string): string[] {
  const pattern = /@objc\(([\w:]+)\)\s+public (?:nonisolated )?static func \w+(\([^{]*)\{/g;
  return [...swiftSource.matchAll(pattern)].flatMap(([, selector = '', parameters = '']) =>
    countColons(selector) === countColons(parameters) ? [selector] : [],
  );
}

function getMethodName(signatureOrSelector: string): string {
  return signatureOrSelector.replace(/^\(.*?\)|:.*$/g, '');
}

function countColons(text: string): number {
  return text.split(':').length - 1;
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1));
}
