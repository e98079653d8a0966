import { cacheKeys } from "../store/offlineCache";
import { baseApi, buildSaveRequest, defineMutation } from "./baseApi";

export const {
  useGetAllArticlesQuery,
  useGetArticleQuery,
  useSaveArticleMutation,
  useDeleteArticleMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAllArticles: build.query({
      query: (language) => ({
        url: "/training-articles",
        params: { language },
        allPages: true,
        cacheKey: cacheKeys.articles(language),
      }),
      providesTags: ["Training"],
    }),
    getArticle: build.query({
      query: (id) => ({ url: `/training-articles/${id}`, cacheKey: cacheKeys.article(id) }),
      providesTags: ["Training"],
    }),
    saveArticle: defineMutation(
      build,
      (article) => buildSaveRequest("/training-articles", article),
      ["Training"],
    ),
    deleteArticle: defineMutation(
      build,
      (id) => ({ method: "delete", url: `/training-articles/${id}` }),
      ["Training"],
    ),
  }),
});
