# The API and the operations CLI. Build from the repository root: docker build --tag tukki-server .

FROM node:24-slim AS build
WORKDIR /repository/server
COPY packages/transit ../packages/transit
COPY server/package.json server/package-lock.json ./
RUN npm ci
COPY server/tsconfig.json ./
COPY server/migrations migrations
COPY server/src src
RUN npm run build && npm prune --omit=dev

FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /repository/server/package.json ./
COPY --from=build /repository/server/node_modules node_modules
COPY --from=build /repository/server/dist dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health/live`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Not `npm start`: Node must be the process that receives SIGTERM.
CMD ["node", "--enable-source-maps", "--max-semi-space-size=16", "dist/main.js"]
