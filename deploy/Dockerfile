# Build from the repository root: docker build -f deploy/Dockerfile -t oncans .

FROM node:22-bookworm-slim AS manifests
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY protocol/package.json protocol/
COPY server/package.json server/
COPY admin/package.json admin/

FROM manifests AS build
RUN npm ci --workspaces
COPY tsconfig.base.json ./
COPY protocol protocol
COPY server server
COPY admin admin
RUN npm run build

FROM manifests
ENV NODE_ENV=production
RUN npm ci --workspace server --omit dev && npm cache clean --force
COPY server/migrations server/migrations
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/admin/dist admin/dist
# In this directory, `npm run create-admin` runs the built command.
WORKDIR /app/server
USER node
EXPOSE 8080
CMD ["node", "--max-semi-space-size=4", "--max-old-space-size=512", "dist/main.js"]
