import { baseApi, defineList, defineMutation } from "./baseApi";

export const {
  useListThreadsInfiniteQuery,
  useListContactsInfiniteQuery,
  useGetThreadQuery,
  useOpenThreadMutation,
  useMarkThreadReadMutation,
  useListMessagesInfiniteQuery,
  useGetUnreadMessageCountQuery,
  useSendMessageMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listThreads: defineList(build, () => ({ url: "/threads" }), ["Messages"]),
    listContacts: defineList(build, (params) => ({ url: "/contacts", params })),
    getThread: build.query({ query: (id) => ({ url: `/threads/${id}` }) }),
    openThread: defineMutation(build, (data) => ({ method: "post", url: "/threads", data })),
    markThreadRead: defineMutation(
      build,
      ({ id, ...data }) => ({ method: "post", url: `/threads/${id}/read`, data }),
      ["Messages", "Notifications"],
    ),
    listMessages: defineList(build, (thread_id) => ({ url: "/messages", params: { thread_id } }), [
      "Messages",
    ]),
    getUnreadMessageCount: build.query({
      query: () => ({ url: "/messages/unread-count" }),
      providesTags: ["Messages"],
    }),
    sendMessage: defineMutation(build, (data) => ({ method: "post", url: "/messages", data }), [
      "Messages",
    ]),
  }),
});
