FROM node:22-bookworm-slim AS build
WORKDIR /hayloft
COPY . .
RUN npm ci --workspace server --include-workspace-root \
  && npm run build \
  && npm ci --workspace server --omit dev

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends \
    libreoffice-writer libreoffice-calc libreoffice-impress poppler-utils ffmpeg bubblewrap \
    fonts-liberation fonts-dejavu-core fonts-crosextra-carlito fonts-crosextra-caladea fonts-noto-cjk \
  && rm -rf /var/lib/apt/lists/* \
  && install --directory --owner node --group node /data
WORKDIR /hayloft
COPY --from=build /hayloft/package.json ./
COPY --from=build /hayloft/node_modules node_modules
COPY --from=build /hayloft/server server

ENV NODE_ENV=production DATA_DIRECTORY=/data HOST=0.0.0.0 PORT=8420
USER node
VOLUME /data
EXPOSE 8420
HEALTHCHECK --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]
