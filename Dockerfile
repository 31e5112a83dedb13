FROM node:24-bookworm-slim AS build
WORKDIR /kvadrat
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build && npm prune --omit=dev --ignore-scripts

FROM node:24-bookworm-slim
# `kvadrat city load` reads OpenStreetMap files with it.
RUN apt-get update && apt-get install --yes --no-install-recommends osmium-tool && rm -rf /var/lib/apt/lists/*
WORKDIR /kvadrat
COPY --from=build /kvadrat/node_modules node_modules
COPY --from=build /kvadrat/package.json ./
COPY --from=build /kvadrat/bin bin
COPY --from=build /kvadrat/dist dist
RUN ln -s /kvadrat/bin/kvadrat.js /usr/local/bin/kvadrat && install -d -o node -m 700 /data /backups

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
ENV MALLOC_ARENA_MAX=1 NODE_OPTIONS=--max-semi-space-size=16
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=10s --start-period=2m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["kvadrat"]
CMD ["serve"]
