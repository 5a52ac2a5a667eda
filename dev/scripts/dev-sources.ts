import path from 'node:path';

/** Metro writes an index source map, with one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the sources of `sourceMap` that lie in the project's dev/ directory. */
export function listDevSources(
  sourceMap: IndexSourceMap,
  projectDirectory: string,
): string[] {
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(source => source.startsWith(`dev${path.sep}`));
}
