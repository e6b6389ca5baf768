import { baseApi } from '../api/baseApi';
import { createListUpdater, upsertItem } from './collectionEndpoints';

/** @typedef {import('../api/schema').components['schemas']['Product']} Product */
/** @typedef {import('../api/schema').components['schemas']['Newsletter']} Newsletter */

const createPost = url => ({ query: data => ({ url, method: 'POST', data }) });

export const accountApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Newsletter', 'Product'] })
  .injectEndpoints({
    endpoints: builder => ({
      requestSignUp: builder.mutation(createPost('/auth/signup')),
      confirmSignUp: builder.mutation(createPost('/auth/signup/confirm')),
      requestPasswordReset: builder.mutation(createPost('/auth/password-reset')),
      confirmPasswordReset: builder.mutation(createPost('/auth/password-reset/confirm')),
      changePassword: builder.mutation(createPost('/me/password')),
      deleteAccount: builder.mutation(createPost('/me/delete')),
      exportPersonalData: builder.mutation({ query: () => '/me/export' }),
      updateProfile: builder.mutation({
        query: data => ({ url: '/me', method: 'PATCH', data }),
        invalidatesTags: ['Profile'],
      }),
      listProducts: builder.query({ query: () => '/me/products', providesTags: ['Product'] }),
      listNewsletters: builder.query({ query: () => '/me/newsletters', providesTags: ['Newsletter'] }),
      updateNewsletter: builder.mutation({
        query: ({ id, subscribed }) => ({
          url: `/me/newsletters/${id}`,
          method: 'PATCH',
          data: { subscribed },
        }),
        onQueryStarted: createListUpdater('listNewsletters', upsertItem),
        invalidatesTags: ['Newsletter'],
      }),
    }),
  });
