// Writes the pages that are generated from the code.
import './layers-picture.ts';
import './openapi.ts';
import './workflows.ts';
