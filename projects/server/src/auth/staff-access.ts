import type { StaffSession } from "@leylek/shared/staff";
import type { NextFunction, Request, RequestHandler, Response } from "express";

import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import type { StaffContext } from "../staff/staff-write";
import type { StaffAuth } from "./staff-auth";

export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader("Cache-Control", "no-store");
  next();
}

/** Only a GET, which changes nothing, may omit the Origin header. */
export function requireOrigin(expectedOrigin: string): RequestHandler {
  return ({ method, headers: { origin } }, _response, next) => {
    const isAllowed = origin === undefined ? method === "GET" : origin === expectedOrigin;
    if (!isAllowed) {
      throw new HttpError(403, "origin_forbidden", "The Origin header must equal WEB_URL");
    }
    next();
  };
}

export function requireSession(auth: StaffAuth): RequestHandler {
  return async (request, response, next) => {
    const session = await auth.findSession(request.headers.cookie);
    if (!session) throw new HttpError(401, "unauthorized", "Sign in to continue.");
    response.locals.session = session;
    next();
  };
}

/** For the handlers behind `requireSession`. */
export function getSession(response: Response): StaffSession {
  return response.locals.session as StaffSession;
}

export function getStaffContext(context: ServerContext, response: Response): StaffContext {
  return { ...context, staff: getSession(response) };
}
