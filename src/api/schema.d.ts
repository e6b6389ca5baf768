export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reachability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head: operations["checkReachability"];
        patch?: never;
        trace?: never;
    };
    "/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getRemoteConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Allows 10 failures per e-mail address and client address in 15 minutes. */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The refresh token stays valid until its successor is used. */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Mails a code that is valid for 15 minutes and 5 attempts, at most 10 a day per address. The response is the same whether or not the address has an account. */
        post: operations["requestSignUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates the account and links the club's record with the same address. */
        post: operations["confirmSignUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Has the limits of /auth/signup. */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Ends every earlier session. */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportPersonalData"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Answers 409 account_has_open_case during an open case. The club's membership record stays. */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listVehicles"];
        put?: never;
        /** @description At most 20 per user. */
        post: operations["addVehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getVehicle"];
        put?: never;
        post?: never;
        /** @description Answers 409 vehicle_in_open_case during an open breakdown case. */
        delete: operations["removeVehicle"];
        options?: never;
        head?: never;
        patch: operations["updateVehicle"];
        trace?: never;
    };
    "/me/family-members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFamilyMembers"];
        put?: never;
        /** @description At most 20 per user. */
        post: operations["addFamilyMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/family-members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeFamilyMember"];
        options?: never;
        head?: never;
        /** @description A new birthDate clears coveredUntil, because cover belongs to one person. */
        patch: operations["updateFamilyMember"];
        trace?: never;
    };
    "/me/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/newsletters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listNewsletters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/newsletters/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateNewsletter"];
        trace?: never;
    };
    "/me/favourites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFavourites"];
        put?: never;
        /** @description At most 200 per user. Adding a target twice returns the first entry. */
        post: operations["addFavourite"];
        delete?: never;
        options?: never;
        head?: never;
        /** @description Applies the changes that a device made offline or as a guest. Repeating it changes nothing. */
        patch: operations["syncFavourites"];
        trace?: never;
    };
    "/me/favourites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeFavourite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites/summaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads only; a POST keeps the list out of the URL. Saved routes come from /me/routes. */
        post: operations["listFavouriteSummaries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Everything near a position in one response. Fields are null or empty where nothing is near. */
        get: operations["getOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/car-route-info": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description What lies on the car route that /routes returns for the same ends. A route that cannot be found answers 422 with the field code no_route or outside_area; a server without street data answers 503 routing_unavailable. */
        get: operations["getCarRouteInfo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fuel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFuelStations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fuel/cheapest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCheapestFuelStations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fuel/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFuelStation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fuel/{id}/detour": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Compares a fill at this station with one at the open station nearest to the position. */
        get: operations["getFuelDetour"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reporter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Answers 403 `reporter_rights_withdrawn` after staff have withdrawn the user's rights. */
        put: operations["registerReporter"];
        post?: never;
        delete: operations["unregisterReporter"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/price-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOwnPriceReports"];
        put?: never;
        /** @description For reporters. Allows one report per user, station and fuel in 30 minutes. */
        post: operations["createPriceReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/price-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPriceReportQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/price-reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePriceReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/price-reports/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Answers 409 `report_deleted` for a deleted report. */
        post: operations["publishPriceReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/breakdown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBreakdownCases"];
        put?: never;
        /** @description 403 membership_required, 409 case_already_open, 422 with the field code outside_austria or location_required. */
        post: operations["requestBreakdownHelp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/breakdown/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getBreakdownCase"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description 409 case_not_correctable once the patrol has arrived. */
        patch: operations["correctBreakdownCase"];
        trace?: never;
    };
    "/breakdown/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description 409 case_not_cancellable once the patrol has arrived. */
        post: operations["cancelBreakdownCase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/abroad": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAbroadCases"];
        put?: never;
        /** @description 403 membership_required or travel_cover_required, 409 case_already_open, 422 with the field code inside_austria. */
        post: operations["requestHelpAbroad"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/abroad/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAbroadCase"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/abroad/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description 409 case_ended. */
        post: operations["sendAbroadMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/abroad": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listStaffAbroadCases"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/abroad/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getStaffAbroadCase"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description 409 case_changed, case_ended or state_not_forward. */
        patch: operations["updateStaffAbroadCase"];
        trace?: never;
    };
    "/staff/abroad/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description 409 case_ended. */
        post: operations["sendStaffAbroadMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chargers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChargers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chargers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCharger"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/garages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGarages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/garages/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGarage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listZones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getZone"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zone-cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listZoneCities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parking": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getParkingAnswer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPartnerBranches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPartnerBranch"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/partner-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPartnerAlerts"];
        put?: never;
        /** @description Updates the alert if the branch already has one. A 21st enabled alert gives 409 partner_alert_limit. */
        post: operations["createPartnerAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/partner-alerts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePartnerAlert"];
        options?: never;
        head?: never;
        /** @description Enabling a 21st alert gives 409 partner_alert_limit. lastFiredAt only moves forward, at most to now. */
        patch: operations["updatePartnerAlert"];
        trace?: never;
    };
    "/traffic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Current and planned events: all of them, those in bbox, or those within 1 km of the car route, in driving order. bbox and route exclude each other. A route that cannot be found answers 422 with the field code no_route or outside_area; a server without street data answers 503 routing_unavailable. */
        get: operations["listTrafficEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTrafficEvent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic-flow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTrafficFlow"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cameras": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCameras"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOwnTrafficReports"];
        put?: never;
        /** @description Allows 20 reports per user and hour. A repeated Idempotency-Key returns the first report, and replaces its content while its status is still "sent". */
        post: operations["createTrafficReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic-reports/{id}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Available to the report's author and to staff. */
        get: operations["getTrafficReportPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/traffic-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listStaffTrafficReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/traffic-reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Sets the status "deleted", and removes the photo and the event published from the report. */
        delete: operations["deleteTrafficReport"];
        options?: never;
        head?: never;
        /** @description The status moves only forward (409 otherwise). Closing ends the event published from the report. */
        patch: operations["updateTrafficReportStatus"];
        trace?: never;
    };
    "/staff/traffic-reports/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates a traffic event at the position of an open report, once, and marks the report received. */
        post: operations["publishTrafficReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Finds towns, streets, house numbers, landmarks and stops as the user types. Equally good matches are ordered nearest first when both lat and lng are given. Answers 503 no_data before any OSM or GTFS import. */
        get: operations["searchLocations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Names a position by its house, road or town. On a motorway it names the road. */
        get: operations["describePosition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Public transport is searched for 24 hours from departAt. Answers 503 routing_busy when the queue is full. */
        get: operations["planRoutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/departures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDepartures"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/routes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSavedRoutes"];
        put?: never;
        /** @description At most 50 per user (409 saved_route_limit). The same ends and modes again return the existing route. */
        post: operations["saveRoute"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/routes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSavedRoute"];
        put?: never;
        post?: never;
        delete: operations["deleteSavedRoute"];
        options?: never;
        head?: never;
        patch: operations["renameSavedRoute"];
        trace?: never;
    };
    "/staff/breakdown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listStaffBreakdownCases"];
        put?: never;
        /** @description Opens a case for a member who phones. Takes vehicleId or vehicle. 409 case_already_open. */
        post: operations["openStaffBreakdownCase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/breakdown/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getStaffBreakdownCase"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description 409 case_changed, case_ended or state_not_forward. */
        patch: operations["updateStaffBreakdownCase"];
        trace?: never;
    };
    "/staff/breakdown/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description 409 case_changed or case_ended. */
        post: operations["cancelStaffBreakdownCase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Matches a name, the start of a member number, e-mail address or plate, or a whole phone number. */
        get: operations["searchMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description id is a member number or a user ID. */
        get: operations["getMember"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description An account without a membership needs an unused memberNumber. A new email moves the record to the account with that address. */
        patch: operations["updateMembership"];
        trace?: never;
    };
    "/staff/members/{id}/reporter-rights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Withdraws reporter rights, or allows the user to register again. */
        put: operations["setReporterBlock"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["addProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}/products/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["replaceProduct"];
        post?: never;
        delete: operations["removeProduct"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}/family-members/{familyMemberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["setFamilyCover"];
        trace?: never;
    };
    "/staff/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getStaffConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description null or an empty text clears a value. */
        patch: operations["updateRemoteConfig"];
        trace?: never;
    };
    "/staff/data-status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDataStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Id: string;
        /** Format: date-time */
        Instant: string;
        Latitude: number;
        Longitude: number;
        /** @description west,south,east,north */
        Bbox: components["schemas"]["Longitude"][];
        Position: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
        };
        Error: {
            code: string;
            message: string;
            fields?: {
                [key: string]: {
                    code: string;
                    message: string;
                };
            };
        };
        RemoteConfig: {
            supportEmail: string | null;
            breakdownPhone: string | null;
            abroadPhone: string | null;
            memberServicePhone: string | null;
            privacyUrl: string | null;
        };
        StaffAction: {
            staffName: string;
            action: string;
            detail: string | null;
            createdAt: components["schemas"]["Instant"];
        };
        EmailInput: string;
        NameInput: string;
        CurrentPassword: string;
        NewPassword: string;
        VerificationCode: string;
        CodeRequest: {
            email: components["schemas"]["EmailInput"];
            /**
             * @description Of the mail; German if omitted.
             * @enum {string}
             */
            language?: "de" | "en";
        };
        SignUpConfirmation: {
            email: components["schemas"]["EmailInput"];
            code: components["schemas"]["VerificationCode"];
            displayName: components["schemas"]["NameInput"];
            password: components["schemas"]["NewPassword"];
        };
        PasswordResetConfirmation: {
            email: components["schemas"]["EmailInput"];
            code: components["schemas"]["VerificationCode"];
            password: components["schemas"]["NewPassword"];
        };
        PasswordChange: {
            currentPassword: components["schemas"]["CurrentPassword"];
            newPassword: components["schemas"]["NewPassword"];
        };
        AccountDeletion: {
            currentPassword: components["schemas"]["CurrentPassword"];
        };
        ProfileChanges: {
            displayName?: components["schemas"]["NameInput"];
            phone?: string | null;
        };
        Profile: {
            id: string;
            email: string;
            displayName: string;
            phone: string | null;
            /** @enum {string} */
            role: "user" | "staff";
            isReporter: boolean;
            /** @description Staff have withdrawn the reporter rights. */
            isReporterBlocked: boolean;
            createdAt: components["schemas"]["Instant"];
            memberNumber: string | null;
            membership: components["schemas"]["Membership"];
        };
        /** @enum {string} */
        MembershipStatus: "active" | "expired" | "none";
        Membership: {
            status: components["schemas"]["MembershipStatus"];
            /** Format: date */
            validUntil: string | null;
            hasTravelCover: boolean;
        };
        PersonalDataExport: {
            exportedAt: components["schemas"]["Instant"];
            profile: components["schemas"]["Profile"];
            /** @description The stored rows by table. */
            records: {
                [key: string]: {
                    [key: string]: unknown;
                }[];
            };
        };
        /** @enum {string} */
        VehicleFuelType: "diesel" | "super95" | "super100" | "lpg" | "cng" | "electric" | "other";
        Vehicle: {
            id: string;
            plate: string;
            make: string;
            model: string;
            fuelType: components["schemas"]["VehicleFuelType"];
            year: number | null;
            /** @description YYYY-MM */
            inspectionMonth: string | null;
        };
        VehicleChanges: {
            plate?: string;
            make?: string;
            model?: string;
            fuelType?: components["schemas"]["VehicleFuelType"];
            /** @description At most next year. */
            year?: number | null;
            inspectionMonth?: string | null;
        };
        NewVehicle: components["schemas"]["VehicleChanges"] & Record<string, never>;
        FamilyMember: {
            id: string;
            firstName: string;
            /** Format: date */
            birthDate: string;
            /**
             * Format: date
             * @description Set by the club.
             */
            coveredUntil: string | null;
        };
        FamilyMemberChanges: {
            firstName?: components["schemas"]["NameInput"];
            /**
             * Format: date
             * @description From 1900 until today in Vienna.
             */
            birthDate?: string;
        };
        NewFamilyMember: components["schemas"]["FamilyMemberChanges"] & Record<string, never>;
        Product: {
            id: string;
            type: string;
            name: string;
            description: string | null;
            /** Format: date */
            validFrom: string | null;
            /** Format: date */
            validUntil: string | null;
        };
        Newsletter: {
            id: string;
            /** @enum {string} */
            topic: "club" | "traffic" | "travel" | "offers";
            subscribed: boolean;
        };
        NewsletterChanges: {
            subscribed: boolean;
        };
        /** @description Has the one property that targetType names. */
        FavouriteSummary: {
            targetType: components["schemas"]["FavouriteTargetType"];
            targetId: string;
            station?: components["schemas"]["FuelStationSummary"];
            garage?: components["schemas"]["Garage"];
            charger?: components["schemas"]["Charger"];
            partner?: components["schemas"]["PartnerBranch"];
        };
        /** @enum {string} */
        FavouriteTargetType: "station" | "garage" | "partner" | "route" | "charger";
        FavouriteTarget: {
            targetType: components["schemas"]["FavouriteTargetType"];
            targetId: components["schemas"]["Id"];
        };
        FavouriteTargets: components["schemas"]["FavouriteTarget"][];
        FavouriteChanges: {
            added: components["schemas"]["FavouriteTargets"];
            removed: components["schemas"]["FavouriteTargets"];
        };
        Favourite: {
            id: string;
            targetType: components["schemas"]["FavouriteTargetType"];
            targetId: string;
            createdAt: components["schemas"]["Instant"];
        };
        Overview: {
            /** @description The requested position, so that a stored response tells where it applies. */
            position: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            };
            /** @description Town and district, such as "Wien, Landstraße". */
            locality: string | null;
            /** @description The cheapest station within 10 km that is open and has a fresh price. */
            fuelStation: components["schemas"]["RecommendedFuelStation"] | (never | null);
            charger: components["schemas"]["NearbyCharger"] | (never | null);
            garage: components["schemas"]["NearbyGarage"] | (never | null);
            /** @description The nearest three started events within 25 km. */
            trafficEvents: components["schemas"]["TrafficEvent"][];
            /** @description The nearest two within 10 km. */
            partners: components["schemas"]["NearbyPartnerBranch"][];
            /** @description The fields that are null or empty because of a server fault. */
            failedFields: ("locality" | "fuelStation" | "charger" | "garage" | "trafficEvents" | "partners")[];
        };
        CarRouteInfo: {
            /** @description Events within 1 km of the route that are in effect during the drive, in driving order. */
            trafficEvents: components["schemas"]["TrafficEvent"][];
            /** @description The sum of the reported delays on the route's own road and direction, which `parking` adds to the arrival time. It is 0 for a departure more than an hour ahead. */
            delaySeconds: number;
            /** @description The cheapest three within 1 km of the route that have a fresh price and are open when the car passes. */
            fuelStations: (components["schemas"]["RankedFuelStation"] & {
                /** @description Along the route from its start. */
                alongMeters: number;
            })[];
            parking: components["schemas"]["ParkingAnswer"];
        };
        OpeningState: {
            /** @description Null when the hours are unknown. */
            isOpen: boolean | null;
            /**
             * Format: date-time
             * @description Null when nothing changes within 8 days.
             */
            nextChangeAt: string | null;
        };
        OpeningHours: components["schemas"]["OpeningState"] & {
            /** @description Seven days from today in Vienna. Empty when the hours are unknown. */
            days: components["schemas"]["OpeningDay"][];
        };
        OpeningDay: {
            /** Format: date */
            date: string;
            isHoliday: boolean;
            intervals: {
                /** @description HH:mm in Vienna */
                from: string;
                /** @description HH:mm in Vienna, at most 24:00 */
                to: string;
                /** @description Possibly open, as in "by appointment". */
                isUnknown: boolean;
            }[];
        };
        /** @enum {string} */
        FuelType: "diesel" | "super95" | "super100" | "lpg" | "cng";
        /** @description Per litre, or per kilogram for CNG. A price older than 7 days is not returned. */
        FuelPrice: {
            fuelType: components["schemas"]["FuelType"];
            priceEur: number;
            /** @enum {string} */
            source: "official" | "user";
            reportedAt: components["schemas"]["Instant"];
        };
        /** @description The price changes of the last 7 days, oldest first. The first entry may be older; it was in effect at the start. */
        FuelPriceHistory: {
            priceEur: number;
            reportedAt: components["schemas"]["Instant"];
        }[];
        FuelStationIdentity: {
            id: string;
            name: string;
            brand: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
        };
        FuelStation: components["schemas"]["FuelStationIdentity"] & {
            /** @description OpenStreetMap syntax. */
            openingHours: string | null;
            prices: components["schemas"]["FuelPrice"][];
        };
        FuelStationSummary: components["schemas"]["FuelStation"] & components["schemas"]["OpeningState"] & {
            address: string | null;
        };
        FuelStationDetail: components["schemas"]["FuelStationSummary"] & {
            hours: components["schemas"]["OpeningHours"];
            /** @description By fuel type, for each fuel in `prices`. */
            priceHistories: {
                [key: string]: components["schemas"]["FuelPriceHistory"];
            };
        };
        RankedFuelStation: components["schemas"]["FuelStationIdentity"] & components["schemas"]["OpeningState"] & {
            address: string | null;
            /** @description In a straight line from the position or the route. */
            distanceMeters: number;
            price: components["schemas"]["FuelPrice"];
        };
        RecommendedFuelStation: components["schemas"]["RankedFuelStation"] & {
            /** @description Negative below the average within 10 km. */
            differenceToAverageEur: number;
            priceHistory: components["schemas"]["FuelPriceHistory"];
        };
        FuelDetour: {
            /** @description Among the stations with a fresh price for the fuel. */
            isNearestOpen: boolean;
            /** @description Null when the street data gives no car route. */
            drive: {
                distanceMeters: number;
                durationSeconds: number;
                arriveAt: components["schemas"]["Instant"];
                /** @description Null when the hours are unknown. */
                isOpenOnArrival: boolean | null;
            } | null;
            /** @description Null without a drive, a price, or another open station that is nearer and within 10 km. */
            comparison: {
                nearestStation: components["schemas"]["RankedFuelStation"];
                /** @description There and back. */
                extraDistanceMeters: number;
                priceSavingEur: number;
                detourCostEur: number;
                /** @description Negative when the detour costs more than it saves. */
                netSavingEur: number;
            } | null;
        };
        /** @enum {string} */
        ReportableFuelType: "super100" | "lpg" | "cng";
        /** @enum {string} */
        PriceReportStatus: "pending" | "published" | "deleted";
        PriceReport: {
            id: string;
            userId: string;
            stationId: string;
            stationName: string;
            stationAddress: string | null;
            fuelType: components["schemas"]["ReportableFuelType"];
            priceEur: number;
            status: components["schemas"]["PriceReportStatus"];
            createdAt: components["schemas"]["Instant"];
            publishAt: components["schemas"]["Instant"];
        };
        StaffPriceReport: components["schemas"]["PriceReport"] & {
            reporterName: string;
            reporterEmail: string;
            /** @description Of the other stations within 25 km when the report came in. Null if none had a price. */
            localMedianEur: number | null;
            /** @description Negative below the median. */
            deviationPercent: number | null;
            /** @description More than 15 % from the median. */
            isOutlier: boolean;
            /** @description The actions are `publish` and `delete`. */
            staffActions: components["schemas"]["StaffAction"][];
        };
        /** @enum {string} */
        BreakdownCategory: "battery" | "tyre" | "engine" | "lockout" | "fuel" | "other";
        /** @enum {string} */
        BreakdownState: "submitted" | "accepted" | "dispatched" | "arrived" | "closed" | "cancelled";
        CallbackPhone: string;
        BreakdownNote: string;
        AccuracyMeters: number;
        /** @description Road, direction and kilometre. Required without lat and lng. */
        LocationDescription: string;
        BreakdownRequest: {
            vehicleId: components["schemas"]["Id"];
            category: components["schemas"]["BreakdownCategory"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            accuracyMeters?: components["schemas"]["AccuracyMeters"];
            locationDescription?: components["schemas"]["LocationDescription"];
            phone: components["schemas"]["CallbackPhone"];
            note?: components["schemas"]["BreakdownNote"];
        };
        BreakdownCorrection: {
            /** @description Null removes the position. */
            lat?: number | null;
            lng?: number | null;
            accuracyMeters?: components["schemas"]["AccuracyMeters"];
            locationDescription?: components["schemas"]["LocationDescription"];
            phone?: components["schemas"]["CallbackPhone"];
            note?: components["schemas"]["BreakdownNote"];
        };
        BreakdownCase: {
            id: string;
            /** @description A short code to read out. */
            reference: string;
            userId: string | null;
            idempotencyKey: string | null;
            vehicleId: string | null;
            vehicle: {
                plate: string;
                make: string;
                model: string;
                fuelType: string | null;
                year: number | null;
            };
            category: components["schemas"]["BreakdownCategory"];
            lat: number | null;
            lng: number | null;
            /** @description Null for a pin that was placed by hand. */
            accuracyMeters: number | null;
            address: string | null;
            locationDescription: string | null;
            phone: string;
            note: string;
            state: components["schemas"]["BreakdownState"];
            /** Format: date-time */
            etaAt: string | null;
            patrolPosition: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            } | null;
            /** @description The states that the case has reached, in order. */
            timeline: {
                state: components["schemas"]["BreakdownState"];
                reachedAt: components["schemas"]["Instant"];
            }[];
            cancellation: {
                /** @enum {string} */
                cancelledBy: "member" | "staff";
                reason: string | null;
            } | null;
            /** @description Increases with every change. */
            version: number;
            createdAt: components["schemas"]["Instant"];
            updatedAt: components["schemas"]["Instant"];
            /**
             * Format: date-time
             * @description Null while the case is open.
             */
            endedAt: string | null;
        };
        BreakdownCaseList: {
            items: components["schemas"]["BreakdownCase"][];
        };
        /** @enum {string} */
        AbroadSituation: "breakdown" | "accident" | "illness" | "theft" | "other";
        /** @enum {string} */
        AbroadState: "open" | "handled" | "closed";
        AbroadRequest: {
            /** @description ISO 3166-1 alpha-2 */
            country: string;
            situation: components["schemas"]["AbroadSituation"];
            hasInjuries: boolean;
            isDrivable: boolean;
            phone: components["schemas"]["CallbackPhone"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
        };
        AbroadMessageInput: {
            text: string;
        };
        StaffAbroadUpdate: {
            state: components["schemas"]["AbroadState"];
            expectedVersion?: components["schemas"]["ExpectedVersion"];
        };
        AbroadMessage: {
            id: string;
            caseId: string;
            /** @enum {string} */
            sender: "user" | "agent" | "system";
            /** @description Set for an agent. */
            senderName: string | null;
            /** @description Set for a system message, which clients translate. One of open, corrected, handled and closed. */
            code: string | null;
            text: string;
            idempotencyKey: string | null;
            sentAt: components["schemas"]["Instant"];
        };
        AbroadCase: {
            id: string;
            /** @description A short code to read out. */
            reference: string;
            userId: string;
            idempotencyKey: string | null;
            country: string;
            situation: components["schemas"]["AbroadSituation"];
            hasInjuries: boolean;
            isDrivable: boolean;
            phone: string;
            lat: number | null;
            lng: number | null;
            state: components["schemas"]["AbroadState"];
            messages: components["schemas"]["AbroadMessage"][];
            /** @description Increases with every change and every message. */
            version: number;
            createdAt: components["schemas"]["Instant"];
            updatedAt: components["schemas"]["Instant"];
            /**
             * Format: date-time
             * @description Null until the case is closed.
             */
            endedAt: string | null;
        };
        StaffAbroadCase: components["schemas"]["AbroadCase"] & {
            member: components["schemas"]["CaseMember"];
            vehicles: components["schemas"]["Vehicle"][];
            /** @description No agent has written since the member last did. */
            isAwaitingReply: boolean;
            /** @description Actions are replied, handled and closed. */
            staffActions: components["schemas"]["StaffAction"][];
        };
        AbroadCaseList: {
            items: components["schemas"]["AbroadCase"][];
        };
        StaffAbroadCaseList: {
            items: components["schemas"]["StaffAbroadCase"][];
        };
        Charger: {
            id: components["schemas"]["Id"];
            name: string | null;
            operator: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** @description CCS, Type 2, CHAdeMO, Tesla, Type 1, CEE, Schuko, or a name as imported. */
            connectors: string[];
            maxKw: number | null;
        };
        NearbyCharger: components["schemas"]["Charger"] & {
            distanceMeters: number;
        };
        ChargerDetail: components["schemas"]["Charger"] & {
            address: string | null;
            pointCount: number | null;
            openingHours: string | null;
            hours: components["schemas"]["OpeningHours"];
        };
        Garage: {
            id: components["schemas"]["Id"];
            name: string | null;
            operator: string | null;
            address: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            priceText: string | null;
            openingHours: string | null;
            spaces: number | null;
            memberBenefit: string | null;
            isParkAndRide: boolean;
        };
        NearbyGarage: components["schemas"]["Garage"] & {
            distanceMeters: number;
            openingState: components["schemas"]["OpeningState"];
        };
        GarageDetail: components["schemas"]["Garage"] & {
            hours: components["schemas"]["OpeningHours"];
        };
        ZoneSummary: {
            id: components["schemas"]["Id"];
            city: string;
            name: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            maxMinutes: number | null;
            paidHours: string | null;
            timeLimitHours: string | null;
            tariffText: string | null;
            residentsOnly: boolean;
            spaces: number | null;
            /** @description 0 for a line. */
            areaSquareMeters: number;
        };
        Zone: components["schemas"]["ZoneSummary"] & {
            polygon: {
                /** @enum {string} */
                type: "Polygon" | "MultiPolygon" | "LineString" | "MultiLineString";
                coordinates: unknown[];
            };
        };
        ZoneDetail: components["schemas"]["Zone"] & {
            schedules: {
                paid: components["schemas"]["OpeningHours"] | (never | null);
                timeLimit: components["schemas"]["OpeningHours"] | (never | null);
                residents: components["schemas"]["OpeningHours"] | (never | null);
            };
        };
        ZoneCity: {
            name: string;
            zoneCount: number;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            bounds: {
                west: components["schemas"]["Longitude"];
                south: components["schemas"]["Latitude"];
                east: components["schemas"]["Longitude"];
                north: components["schemas"]["Latitude"];
            };
        };
        ParkingRule: {
            zone: components["schemas"]["ZoneSummary"] | (never | null);
            /**
             * @description Null, like every other field, where there is no zone data.
             * @enum {string|null}
             */
            status: "free" | "disc" | "fee" | "residentsOnly" | "unknown" | null;
            isPaid: boolean | null;
            isTimeLimited: boolean | null;
            maxMinutes: number | null;
            /**
             * Format: date-time
             * @description When this answer stops being valid.
             */
            nextChangeAt: string | null;
            /**
             * Format: date-time
             * @description When the status changes.
             */
            statusUntil: string | null;
            /**
             * Format: date-time
             * @description When the maximum stay runs out.
             */
            leaveBy: string | null;
            nextRestriction: {
                /** @enum {string} */
                status: "disc" | "fee" | "residentsOnly" | "unknown";
                startsAt: components["schemas"]["Instant"];
            } | null;
            /** @description A laxer rule is possible within accuracyMeters. */
            isNearBoundary: boolean | null;
        };
        ParkingAnswer: components["schemas"]["ParkingRule"] & {
            dateTime: components["schemas"]["Instant"];
            /** @description At most three within 100 m. */
            residentsBays: {
                id: components["schemas"]["Id"];
                name: string | null;
                distanceMeters: number;
            }[];
            nearestGarage: components["schemas"]["NearbyGarage"] | (never | null);
        };
        PartnerBranch: {
            id: string;
            partnerName: string;
            /** @description The app translates car, food, shopping, travel, leisure and health, and shows any other text as it is. */
            category: string;
            discountText: string;
            address: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** @description OpenStreetMap syntax. */
            openingHours: string | null;
        };
        NearbyPartnerBranch: components["schemas"]["PartnerBranch"] & {
            distanceMeters: number;
            openingState: components["schemas"]["OpeningState"];
        };
        PartnerBranchDetail: components["schemas"]["PartnerBranch"] & {
            /** @description All branches of this partner. */
            partnerBranchCount: number;
            hours: components["schemas"]["OpeningHours"];
        };
        PartnerAlert: {
            id: string;
            branchId: string;
            enabled: boolean;
            /** Format: date-time */
            lastFiredAt: string | null;
            branch: components["schemas"]["PartnerBranch"];
        };
        /** @enum {string} */
        TrafficEventType: "jam" | "roadworks" | "closure" | "accident" | "other";
        TrafficEvent: {
            id: string;
            type: components["schemas"]["TrafficEventType"];
            /** @enum {string|null} */
            subtype: "stationaryTraffic" | "slowTraffic" | "laneClosed" | "narrowLanes" | "contraflow" | "hardShoulderOpen" | "weightRestriction" | "winterClosure" | "diversion" | "speedLimit" | "wrongWayDriver" | "brokenDownVehicle" | "obstruction" | "weather" | "winterEquipment" | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** @description Empty where the source names no road. */
            roadRef: string;
            /** @description The source's text; may be empty. */
            description: string;
            /** @enum {string|null} */
            direction: "both" | "north" | "northEast" | "east" | "southEast" | "south" | "southWest" | "west" | "northWest" | null;
            /** @description The signposted destination. */
            directionName: string | null;
            /** @description Null for a planned event. */
            delaySeconds: number | null;
            start: components["schemas"]["Instant"];
            /** Format: date-time */
            end: string | null;
            isPlanned: boolean;
            /** @description Along the route from its start, or in a straight line from the requested position. */
            distanceMeters?: number;
        };
        TrafficFlowSegment: {
            id: string;
            roadRef: string;
            /** @enum {string} */
            level: "free" | "slow" | "jammed" | "closed";
            measuredAt: components["schemas"]["Instant"];
            /** @description Encoded polyline of precision 5. */
            polyline: string;
        };
        TrafficCamera: {
            id: string;
            name: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** @description An absolute URL or a path on this server. */
            imageUrl: string;
            /** Format: date-time */
            updatedAt: string | null;
        };
        DecimalDegreesText: string;
        /** @enum {string} */
        TrafficReportType: "jam" | "damage" | "signage" | "other";
        TrafficReport: {
            id: string;
            userId: string;
            /** @example V-4K7QX */
            reference: string;
            type: components["schemas"]["TrafficReportType"];
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            text: string;
            /** @description A path on this server. It needs the access token. */
            photoUri: string | null;
            /** @enum {string} */
            status: "sent" | "received" | "closed" | "deleted";
            /** @description The traffic event that staff published from it. */
            eventId: string | null;
            createdAt: components["schemas"]["Instant"];
        };
        StaffTrafficReport: components["schemas"]["TrafficReport"] & {
            authorName: string;
            authorEmail: string;
            /** @description The actions are received, closed, deleted and published. */
            staffActions: components["schemas"]["StaffAction"][];
        };
        GeocodeResults: {
            items: components["schemas"]["GeocodeResult"][];
        };
        GeocodeResult: {
            /** @enum {string} */
            type: "town" | "street" | "motorway" | "address" | "landmark" | "stop";
            /** @description The name with its town, such as "Erdbergstraße 54, Wien". */
            label: string;
            /** @description Such as "Erdbergstraße 54" or "A23 Südosttangente". */
            name: string;
            /** @description Town and district, such as "Wien, Landstraße". */
            locality: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** @description From lat and lng of the request, if given. */
            distanceMeters: number | null;
        };
        /** @description lat,lng */
        LatLng: components["schemas"]["Longitude"][];
        /** @enum {string} */
        RouteMode: "car" | "transit" | "bike" | "walk" | "combined";
        RouteModes: components["schemas"]["RouteMode"][];
        /** @enum {string} */
        TransitVehicle: "bus" | "tram" | "metro" | "rail" | "ferry" | "cableway";
        RoutePlan: {
            items: components["schemas"]["RouteOption"][];
            /** @description Each requested mode that has no item. */
            unavailableModes: {
                mode: components["schemas"]["RouteMode"];
                /**
                 * @description no_route: the network does not connect the ends. no_data: nothing is imported for this mode or date. outside_area: an end is far from any street or stop. too_far: beyond the limit for walking or cycling. too_close: no ride saves any walking. too_slow: left out beside better options.
                 * @enum {string}
                 */
                reason: "no_route" | "no_data" | "outside_area" | "too_far" | "too_close" | "too_slow";
            }[];
        };
        RouteOption: {
            mode: components["schemas"]["RouteMode"];
            departAt: components["schemas"]["Instant"];
            arriveAt: components["schemas"]["Instant"];
            durationSeconds: number;
            distanceMeters: number;
            legs: components["schemas"]["RouteLeg"][];
        };
        /** @description The gap between two legs is time for waiting or parking. Transit legs add the fields from `line` on. */
        RouteLeg: {
            /** @enum {string} */
            mode: "car" | "bike" | "walk" | "transit";
            from: components["schemas"]["RouteLegEnd"];
            to: components["schemas"]["RouteLegEnd"];
            departAt: components["schemas"]["Instant"];
            arriveAt: components["schemas"]["Instant"];
            durationSeconds: number;
            distanceMeters: number;
            /** @description Encoded with six decimal places. Null for an estimated walk. */
            polyline: string | null;
            /** @description A walk without street data or a ride without a shape. */
            isEstimated: boolean;
            mainRoadName?: string | null;
            /** @description Where the car of a park-and-ride journey stays. */
            garageId?: string;
            line?: string;
            vehicle?: components["schemas"]["TransitVehicle"];
            color?: string | null;
            headsign?: string;
            intermediateStops?: {
                name: string;
                departAt: components["schemas"]["Instant"];
            }[];
        };
        RouteLegEnd: {
            /** @description Null at the start and the destination. */
            name: string | null;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            platform: string | null;
        };
        DepartureBoard: {
            /** @description False if no imported timetable covers the date. */
            hasTimetable: boolean;
            items: {
                name: string;
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
                distanceMeters: number;
                departures: components["schemas"]["Departure"][];
            }[];
        };
        Departure: {
            line: string;
            vehicle: components["schemas"]["TransitVehicle"];
            color: string | null;
            headsign: string;
            platform: string | null;
            arriveAt: components["schemas"]["Instant"];
            departAt: components["schemas"]["Instant"];
        };
        SavedRouteName: string;
        SavedRouteEnd: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            label: string;
        };
        SavedRoute: {
            id: string;
            name: string;
            from: components["schemas"]["SavedRouteEnd"];
            to: components["schemas"]["SavedRouteEnd"];
            modes: components["schemas"]["RouteModes"];
            createdAt: components["schemas"]["Instant"];
        };
        /** @description The version on the sender's screen. Another version gives 409 case_changed. */
        ExpectedVersion: number;
        StaffBreakdownRequest: {
            memberNumber: components["schemas"]["Id"];
            vehicleId?: components["schemas"]["Id"];
            vehicle?: {
                plate: string;
                make?: string;
                model?: string;
            };
            category: components["schemas"]["BreakdownCategory"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            locationDescription?: components["schemas"]["LocationDescription"];
            phone: components["schemas"]["CallbackPhone"];
            note?: components["schemas"]["BreakdownNote"];
        };
        StaffBreakdownUpdate: {
            state?: components["schemas"]["BreakdownState"];
            /** Format: date-time */
            etaAt?: string | null;
            patrolPosition?: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            } | null;
            expectedVersion?: components["schemas"]["ExpectedVersion"];
        };
        StaffBreakdownCancellation: {
            /** @description The member sees it. */
            reason: string;
            expectedVersion?: components["schemas"]["ExpectedVersion"];
        };
        CaseMember: {
            memberNumber: string | null;
            displayName: string;
            familyMembers: {
                firstName: string;
                /** Format: date */
                birthDate: string;
                /** Format: date */
                coveredUntil: string | null;
            }[];
        };
        StaffBreakdownCase: components["schemas"]["BreakdownCase"] & {
            member: components["schemas"]["CaseMember"];
            dispatcherName: string | null;
            /** @description The member's 50 latest corrections, oldest first. A position reads "lat, lng". */
            corrections: {
                /** @enum {string} */
                field: "position" | "locationDescription" | "phone" | "note" | "category" | "vehicle";
                previousValue: string | null;
                value: string | null;
                createdAt: components["schemas"]["Instant"];
            }[];
            /** @description Actions are opened, a state's name, etaChanged (detail is the instant) and patrolMoved. */
            staffActions: components["schemas"]["StaffAction"][];
        };
        StaffBreakdownCaseList: {
            items: components["schemas"]["StaffBreakdownCase"][];
        };
        StaffMember: {
            /** @description The member number or else the user ID. */
            id: string;
            /** @description null until an account claims the record. */
            userId: string | null;
            memberNumber: string | null;
            displayName: string;
            email: string | null;
            phone: string | null;
            isReporter: boolean;
            isReporterBlocked: boolean;
            membership: components["schemas"]["Membership"];
        };
        StaffMemberList: {
            items: components["schemas"]["StaffMember"][];
            hasMore: boolean;
        };
        StaffMemberDetail: components["schemas"]["StaffMember"] & {
            products: components["schemas"]["Product"][];
            vehicles: components["schemas"]["Vehicle"][];
            familyMembers: components["schemas"]["FamilyMember"][];
            staffActions: components["schemas"]["StaffAction"][];
        };
        MembershipChanges: {
            memberNumber?: string;
            email?: string | null;
            status?: components["schemas"]["MembershipStatus"];
            /** Format: date */
            validUntil?: string | null;
            hasTravelCover?: boolean;
        };
        ReporterBlock: {
            isReporterBlocked: boolean;
        };
        ProductInput: {
            type: components["schemas"]["NameInput"];
            name: components["schemas"]["NameInput"];
            description?: string | null;
            /** Format: date */
            validFrom?: string | null;
            /** Format: date */
            validUntil?: string | null;
        };
        FamilyCover: {
            /** Format: date */
            coveredUntil: string | null;
        };
        RemoteConfigChanges: {
            supportEmail?: string | null;
            breakdownPhone?: string | null;
            abroadPhone?: string | null;
            memberServicePhone?: string | null;
            privacyUrl?: string | null;
        };
        StaffConfig: components["schemas"]["RemoteConfig"] & {
            staffActions: components["schemas"]["StaffAction"][];
        };
        DataStatus: {
            kind: string;
            /** @description null where the data is not in the main database. */
            rowCount: number | null;
            lastImport: {
                source: string;
                counts: {
                    [key: string]: number;
                };
                finishedAt: components["schemas"]["Instant"];
            } | null;
            /** @description null for a kind that is never overdue. */
            maxAgeMinutes: number | null;
            isOverdue: boolean;
        };
    };
    responses: {
        /** @description 401 no valid token, 403 gated feature, 404 unknown or another user's, 409 state conflict, 413 size, 422 invalid input, 429 rate, 503 unavailable. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description An access token for 15 minutes and a refresh token for a year. */
        Tokens: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    accessToken: string;
                    refreshToken: string;
                };
            };
        };
    };
    parameters: {
        Id: components["schemas"]["Id"];
        Lat: components["schemas"]["Latitude"];
        Lng: components["schemas"]["Longitude"];
        Bbox: components["schemas"]["Bbox"];
        /** @description A repeated request with the same key creates nothing new. */
        IdempotencyKey: string;
    };
    requestBodies: {
        RefreshToken: {
            content: {
                "application/json": {
                    refreshToken: string;
                };
            };
        };
    };
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server and its database respond. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    checkReachability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connectivity probe of the app reached this server. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getRemoteConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The club's contact details. An unset value is null. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemoteConfig"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            200: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["RefreshToken"];
        responses: {
            200: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["RefreshToken"];
        responses: {
            /** @description The session has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestSignUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description A mail was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirmSignUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpConfirmation"];
            };
        };
        responses: {
            201: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description A mail was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            200: components["responses"]["Tokens"];
            default: components["responses"]["Error"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileChanges"];
            };
        };
        responses: {
            /** @description The changed profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description The password is changed and every other session has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    exportPersonalData: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Everything stored about the user except credentials. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonalDataExport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountDeletion"];
            };
        };
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listVehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's vehicles, oldest entry first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Vehicle"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewVehicle"];
            };
        };
        responses: {
            /** @description The new vehicle. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The vehicle. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The vehicle is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleChanges"];
            };
        };
        responses: {
            /** @description The changed vehicle. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFamilyMembers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest entry first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FamilyMember"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addFamilyMember: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewFamilyMember"];
            };
        };
        responses: {
            /** @description The new family member. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FamilyMember"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeFamilyMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family member is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateFamilyMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FamilyMemberChanges"];
            };
        };
        responses: {
            /** @description The changed family member. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FamilyMember"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listProducts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The products of the membership, latest end of validity first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Product"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listNewsletters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every topic. The id is the topic. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Newsletter"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateNewsletter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewsletterChanges"];
            };
        };
        responses: {
            /** @description The changed subscription. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Newsletter"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFavourites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Favourite"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FavouriteTarget"];
            };
        };
        responses: {
            /** @description The favourite. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favourite"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    syncFavourites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FavouriteChanges"];
            };
        };
        responses: {
            /** @description All favourites after the changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Favourite"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The favourite is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listFavouriteSummaries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    targets: components["schemas"]["FavouriteTargets"];
                };
            };
        };
        responses: {
            /** @description The targets that exist, in the order of the request. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FavouriteSummary"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getOverview: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
                /** @description Default diesel. */
                fuel?: components["schemas"]["FuelType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The overview, also when some of its fields failed to load. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Overview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCarRouteInfo: {
        parameters: {
            query: {
                from: components["schemas"]["LatLng"];
                to: components["schemas"]["LatLng"];
                /** @description Default now. */
                departAt?: components["schemas"]["Instant"];
                /** @description Default diesel. */
                fuel?: components["schemas"]["FuelType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Traffic, fuel and parking for the time of the drive. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CarRouteInfo"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFuelStations: {
        parameters: {
            query: {
                bbox: components["parameters"]["Bbox"];
                /** @description Limits `prices` to this fuel. Stations without a price for it are still listed. */
                fuel?: components["schemas"]["FuelType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every station in the box. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FuelStation"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCheapestFuelStations: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
                fuel: components["schemas"]["FuelType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The stations with a price within 10 km, by price and then distance. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RankedFuelStation"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getFuelStation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The station with its hours and price history. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FuelStationDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getFuelDetour: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
                fuel: components["schemas"]["FuelType"];
                /** @description Kilograms for CNG. */
                litresPerFill?: number;
                /** @description Kilograms for CNG. */
                litresPer100Km?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The drive to the station and the comparison. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FuelDetour"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    registerReporter: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is a price reporter. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unregisterReporter: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is no longer a price reporter. Their reports stay. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnPriceReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's newest 200 reports, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PriceReport"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPriceReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    stationId: components["schemas"]["Id"];
                    fuelType: components["schemas"]["ReportableFuelType"];
                    /** @description At most 3 decimals. */
                    priceEur: number;
                };
            };
        };
        responses: {
            /** @description The report, pending until `publishAt`. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PriceReport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPriceReportQueue: {
        parameters: {
            query?: {
                status?: components["schemas"]["PriceReportStatus"];
                fuel?: components["schemas"]["ReportableFuelType"];
                isOutlier?: boolean;
                /** @description Part of the station's name or address, or of the reporter's name or e-mail address. */
                query?: string;
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Outliers that are not deleted come first, largest deviation first; then the rest, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffPriceReport"][];
                        totalCount: number;
                        page: number;
                        pageSize: number;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deletePriceReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The report has left the map, the ranking and the chart. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    publishPriceReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The published report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffPriceReport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listBreakdownCases: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's 50 latest cases, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCaseList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestBreakdownHelp: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BreakdownRequest"];
            };
        };
        responses: {
            /** @description The case that has this key, corrected to the body unless the patrol has arrived. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCase"];
                };
            };
            /** @description The new case. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    correctBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BreakdownCorrection"];
            };
        };
        responses: {
            /** @description The corrected case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cancelled case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAbroadCases: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's 50 latest cases, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadCaseList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestHelpAbroad: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AbroadRequest"];
            };
        };
        responses: {
            /** @description The case that has this key, corrected to the body unless it is closed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadCase"];
                };
            };
            /** @description The new case. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAbroadCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendAbroadMessage: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AbroadMessageInput"];
            };
        };
        responses: {
            /** @description The message that has this key. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadMessage"];
                };
            };
            /** @description The new message. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadMessage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStaffAbroadCases: {
        parameters: {
            query?: {
                scope?: "open" | "ended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Open and handled cases (injuries first, then oldest first), or the 50 that were closed last. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAbroadCaseList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getStaffAbroadCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAbroadCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateStaffAbroadCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffAbroadUpdate"];
            };
        };
        responses: {
            /** @description The updated case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAbroadCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendStaffAbroadMessage: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AbroadMessageInput"];
            };
        };
        responses: {
            /** @description The message that has this key. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadMessage"];
                };
            };
            /** @description The new message. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AbroadMessage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listChargers: {
        parameters: {
            query: {
                bbox: components["parameters"]["Bbox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The public car chargers in the box. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Charger"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCharger: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One charger. An unknown value is null. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChargerDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listGarages: {
        parameters: {
            query: {
                bbox: components["parameters"]["Bbox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The garages in the box. An unknown value is null. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Garage"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getGarage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One garage. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GarageDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listZones: {
        parameters: {
            query?: {
                city?: string;
                bbox?: components["schemas"]["Bbox"];
                /** @description overview simplifies areas of 2 ha or more to about 10 m and leaves out all other shapes. full lists every zone, and simplifies those areas only in a box that is wider than 0.2 degrees. */
                detail?: "full" | "overview";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The zones of a city or of a box. Exactly one of the two is required. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Zone"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getZone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One zone with the hours of its restrictions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ZoneDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listZoneCities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cities that have zone data. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ZoneCity"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getParkingAnswer: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
                /** @description Defaults to now. */
                dateTime?: components["schemas"]["Instant"];
                /** @description The strictest rule within this distance, capped at 250 m, is returned. */
                accuracyMeters?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The rule for a car that arrives at the position and time. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ParkingAnswer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPartnerBranches: {
        parameters: {
            query: {
                bbox: components["parameters"]["Bbox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The branches inside bbox, each with its partner's name, category and discount. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PartnerBranch"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPartnerBranch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One branch with its hours for the week. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerBranchDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPartnerAlerts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's alerts, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PartnerAlert"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPartnerAlert: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    branchId: components["schemas"]["Id"];
                    /** @description True if omitted. */
                    enabled?: boolean;
                };
            };
        };
        responses: {
            /** @description The alert. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerAlert"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deletePartnerAlert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The alert is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updatePartnerAlert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    enabled?: boolean;
                    lastFiredAt?: components["schemas"]["Instant"];
                };
            };
        };
        responses: {
            /** @description The alert. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerAlert"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTrafficEvents: {
        parameters: {
            query?: {
                bbox?: components["schemas"]["Bbox"];
                /** @description fromLat,fromLng,toLat,toLng */
                route?: components["schemas"]["Longitude"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The events. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TrafficEvent"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTrafficEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. One that has ended answers 404. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrafficEvent"] & {
                        /** @description The affected section as an encoded polyline of precision 5. */
                        polyline: string | null;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTrafficFlow: {
        parameters: {
            query?: {
                bbox?: components["schemas"]["Bbox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The road segments measured in the last 30 minutes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TrafficFlowSegment"][];
                        /**
                         * Format: date-time
                         * @description The newest measurement anywhere, however old.
                         */
                        measuredAt: string | null;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCameras: {
        parameters: {
            query?: {
                bbox?: components["schemas"]["Bbox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description All cameras, or those in bbox. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TrafficCamera"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnTrafficReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's 200 newest reports. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TrafficReport"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTrafficReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    type: components["schemas"]["TrafficReportType"];
                    lat: components["schemas"]["DecimalDegreesText"];
                    lng: components["schemas"]["DecimalDegreesText"];
                    /** @description At most 500 Unicode code points. A line break counts as one, also where the multipart encoder has expanded it to CRLF. */
                    text?: string;
                    /**
                     * Format: binary
                     * @description JPEG, PNG or WebP of at most 8 MB and 50 megapixels.
                     */
                    photo?: string;
                };
            };
        };
        responses: {
            /** @description The stored report. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrafficReport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTrafficReportPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo without metadata, at most 1,600 pixels on its longer side. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStaffTrafficReports: {
        parameters: {
            query?: {
                /** @description "open" selects sent and received reports. */
                status?: "open" | "sent" | "received" | "closed" | "deleted";
                type?: components["schemas"]["TrafficReportType"];
                page?: number;
                pageSize?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of reports, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffTrafficReport"][];
                        totalCount: number;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteTrafficReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The report is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateTrafficReportStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    status: "received" | "closed";
                };
            };
        };
        responses: {
            /** @description The changed report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffTrafficReport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publishTrafficReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    type: components["schemas"]["TrafficEventType"];
                    roadRef?: string;
                    description: string;
                    durationMinutes: number;
                };
            };
        };
        responses: {
            /** @description The report, with its eventId. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffTrafficReport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchLocations: {
        parameters: {
            query: {
                query: string;
                lat?: components["schemas"]["Latitude"];
                lng?: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most 10 matches, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeocodeResults"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    describePosition: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One item, or none where the imported data knows nothing near the position. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeocodeResults"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    planRoutes: {
        parameters: {
            query: {
                from: components["schemas"]["LatLng"];
                to: components["schemas"]["LatLng"];
                /** @description Default all five. */
                modes?: components["schemas"]["RouteModes"];
                /** @description Default now. Any date in the timetable's range, past ones too. */
                departAt?: components["schemas"]["Instant"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The options, earliest arrival first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutePlan"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listDepartures: {
        parameters: {
            query: {
                lat: components["parameters"]["Lat"];
                lng: components["parameters"]["Lng"];
                /** @description Default now. */
                dateTime?: components["schemas"]["Instant"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The stops within 500 m, nearest first, each with at most 15 departures of the next 24 hours. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DepartureBoard"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSavedRoutes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's saved routes, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SavedRoute"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    saveRoute: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: components["schemas"]["SavedRouteName"];
                    from: components["schemas"]["SavedRouteEnd"];
                    to: components["schemas"]["SavedRouteEnd"];
                    modes: components["schemas"]["RouteModes"];
                };
            };
        };
        responses: {
            /** @description The saved route. Its default name joins the two labels. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedRoute"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSavedRoute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The saved route. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedRoute"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSavedRoute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The route is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    renameSavedRoute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: components["schemas"]["SavedRouteName"];
                };
            };
        };
        responses: {
            /** @description The renamed route. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedRoute"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStaffBreakdownCases: {
        parameters: {
            query?: {
                scope?: "open" | "ended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Open cases (unaccepted ones first, then by longest wait), or the 50 that ended last. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCaseList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openStaffBreakdownCase: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key creates nothing new. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffBreakdownRequest"];
            };
        };
        responses: {
            /** @description The open case that has this key. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCase"];
                };
            };
            /** @description The new case, already accepted. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getStaffBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateStaffBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffBreakdownUpdate"];
            };
        };
        responses: {
            /** @description The updated case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelStaffBreakdownCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffBreakdownCancellation"];
            };
        };
        responses: {
            /** @description The cancelled case. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBreakdownCase"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchMembers: {
        parameters: {
            query: {
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most 50 members and accounts without a membership. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The member. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateMembership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MembershipChanges"];
            };
        };
        responses: {
            /** @description The member after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setReporterBlock: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReporterBlock"];
            };
        };
        responses: {
            /** @description The member after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductInput"];
            };
        };
        responses: {
            /** @description The member after the change. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replaceProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                productId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductInput"];
            };
        };
        responses: {
            /** @description The member after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                productId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The member after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setFamilyCover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                familyMemberId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FamilyCover"];
            };
        };
        responses: {
            /** @description The member after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getStaffConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The remote config and its changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffConfig"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateRemoteConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RemoteConfigChanges"];
            };
        };
        responses: {
            /** @description The config after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffConfig"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDataStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One item per import kind. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DataStatus"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
