export const ADMIN = ["admin"];
export const ADMIN_AND_OPERATOR = ["admin", "operator"];
export const ADMIN_AND_PROCESSOR = ["admin", "processor"];
export const ALL_BUT_FARMER = ["admin", "operator", "processor"];
export const ALL_BUT_PROCESSOR = ["admin", "operator", "farmer"];
export const ALL_ROLES = ["admin", "operator", "processor", "farmer"];
