import { baseApi, buildSaveRequest, defineList, defineMutation } from "./baseApi";

export const {
  useGetAuthOptionsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useLogInMutation,
  useRegisterMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useSaveOrganisationMutation,
  useGetSetupProgressQuery,
  useListUsersInfiniteQuery,
  useSaveUserMutation,
  useListAuditEventsInfiniteQuery,
} = baseApi.injectEndpoints({
  endpoints(build) {
    const definePost = (url) => defineMutation(build, (data) => ({ method: "post", url, data }));
    return {
      getAuthOptions: build.query({ query: () => ({ url: "/auth/options" }) }),
      requestCode: definePost("/auth/otp/request"),
      verifyCode: definePost("/auth/otp/verify"),
      logIn: definePost("/auth/login"),
      register: definePost("/auth/register"),
      resetPassword: definePost("/auth/password/reset"),
      changePassword: definePost("/auth/password/change"),
      saveOrganisation: defineMutation(build, (values) =>
        buildSaveRequest("/organisations", values),
      ),
      getSetupProgress: build.query({
        query: (id) => ({ url: `/organisations/${id}/setup` }),
        providesTags: ["Sites", "Farmers", "RateCharts", "Collections"],
      }),
      listUsers: defineList(build, (params) => ({ url: "/users", params }), ["Users"]),
      saveUser: defineMutation(build, (user) => buildSaveRequest("/users", user), ["Users"]),
      listAuditEvents: defineList(build, (params) => ({ url: "/audit-events", params })),
    };
  },
});
