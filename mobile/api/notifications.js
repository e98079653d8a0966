import { baseApi, defineList, defineMutation } from "./baseApi";

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: defineList(build, () => ({ url: "/notifications" }), ["Notifications"]),
    getUnreadNotificationCount: build.query({
      query: () => ({ url: "/notifications/unread-count" }),
      providesTags: ["Notifications"],
    }),
    markNotificationRead: defineMutation(
      build,
      (id) => ({ method: "patch", url: `/notifications/${id}`, data: { read: true } }),
      ["Notifications"],
    ),
    markAllNotificationsRead: defineMutation(
      build,
      () => ({ method: "post", url: "/notifications/read" }),
      ["Notifications"],
    ),
  }),
});
