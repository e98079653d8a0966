export const PASSWORD = "doodhbahi-dev";

export const TEST_LOGINS = {
  admin: "admin@dairy.example",
  operator: "operator@dairy.example",
  processor: "plant@dairy.example",
  farmer: "9000000001",
};
