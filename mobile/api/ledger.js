import { baseApi, defineList, defineMutation } from "./baseApi";

export const {
  useListPassbookInfiniteQuery,
  useGetLedgerEntryQuery,
  useCreateLedgerEntryMutation,
  useUpdateLedgerEntryMutation,
  useDeleteLedgerEntryMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPassbook: defineList(build, (farmerId) => ({ url: `/farmers/${farmerId}/passbook` }), [
      "Payments",
    ]),
    getLedgerEntry: build.query({
      query: (id) => ({ url: `/ledger-entries/${id}` }),
      keepUnusedDataFor: 0,
    }),
    createLedgerEntry: defineMutation(
      build,
      (data) => ({ method: "post", url: "/ledger-entries", data }),
      ["Payments"],
    ),
    updateLedgerEntry: defineMutation(
      build,
      ({ id, ...data }) => ({ method: "patch", url: `/ledger-entries/${id}`, data }),
      ["Payments"],
    ),
    deleteLedgerEntry: defineMutation(
      build,
      (id) => ({ method: "delete", url: `/ledger-entries/${id}` }),
      ["Payments"],
    ),
  }),
});
