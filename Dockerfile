FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci --no-audit --no-fund && npm pack --pack-destination /tmp
WORKDIR /app
RUN echo '{"allowScripts":{"better-sqlite3":true}}' > package.json \
  && npm install --no-audit --no-fund /tmp/retail-merchant-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /app /app
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["retail-merchant"]
CMD ["serve"]
