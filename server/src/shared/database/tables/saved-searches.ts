export interface SavedSearchesTables {}
