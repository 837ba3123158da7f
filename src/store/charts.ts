import { importer } from '../services/charts/importChart';
import { layerSources } from '../services/charts/layerSources';
import { library } from '../services/charts/library';
import { mirror } from './mirror';

export const useLibrary = mirror(library);
export const useLayerSources = mirror(layerSources);
export const useImporter = mirror(importer);
