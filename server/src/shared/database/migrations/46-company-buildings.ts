export const companyBuildings = [`create index on buildings (company_id, created_at, id) where company_id is not null`];
