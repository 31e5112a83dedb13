// Fails if folders import each other in a circle. dependency-cruiser's own folder rule misses one that passes through a subfolder.
import { folderImports, layersOf } from './checks/layers.ts';

layersOf(await folderImports('app/src', 'server/src'));
