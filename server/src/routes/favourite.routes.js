import { listFavourites } from '../repositories/favourite.repository.js';
import { addFavourite, removeFavourite, syncFavourites } from '../services/favourite.service.js';
import { listFavouriteSummaries } from '../services/favouriteSummary.service.js';

export function registerFavouriteRoutes(app, context) {
  app.post('/favourites/summaries', (request, response) => {
    response.json({ items: listFavouriteSummaries(context, request.body.targets) });
  });

  app.get('/me/favourites', (request, response) => {
    response.json({ items: listFavourites(context.database, request.user.id) });
  });

  app.post('/me/favourites', (request, response) => {
    response.status(201).json(addFavourite(context, request.user.id, request.body));
  });

  app.patch('/me/favourites', (request, response) => {
    response.json({ items: syncFavourites(context, request.user.id, request.body) });
  });

  app.delete('/me/favourites/:id', (request, response) => {
    removeFavourite(context, { favouriteId: request.params.id, userId: request.user.id });
    response.status(204).end();
  });
}
